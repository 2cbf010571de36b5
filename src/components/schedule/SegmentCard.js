import { View } from 'react-native';

import { useWords } from 'context/LanguageContext';
import { hasNoLength } from 'engine/schedule/checkDay';
import { lengthOf, toRange } from 'engine/schedule/segments';
import { MINUTES_PER_DAY } from 'engine/time/clockTimes';
import { joinWithDots, NEXT_DAY_MARK } from 'locales/labels/marks';

import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../cards/Card';
import { Switch } from '../inputs/Switch';
import { TimeField } from '../inputs/TimeField';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export function SegmentCard({ segment, name, offersNextDay, isInvalid, onChange, onDelete }) {
  const words = useWords();
  const { t } = words;
  const timeProps = (edge) => ({
    label: t(`day.${edge}`),
    time: segment[edge],
    isInvalid,
    onChange: (time) => onChange({ [edge]: time, isFullDay: false }),
  });

  return (
    <Card role="group" aria-label={name} className="pb-4 pl-4 pt-1">
      <View className="flex-row flex-wrap items-center gap-x-1 pr-1.5">
        <Text variant="strong" className="max-w-full grow">
          {titleOf(segment, words)}
        </Text>
        <View className="ml-auto flex-row items-center gap-1">
          <Switch
            label={t('day.lunch')}
            isOn={segment.isLunch}
            onChange={(isLunch) => onChange({ isLunch })}
          />
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('common.deleteNamed', { name })}
            onPress={onDelete}
          />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-2 pr-4">
        <TimeField {...timeProps('start')}>
          {offersNextDay && (
            <Touchable
              role="checkbox"
              aria-checked={segment.nextDay}
              aria-label={t('day.startsNextDay')}
              className="w-11 items-center justify-center"
              onPress={() => onChange({ chosenNextDay: !segment.nextDay })}
            >
              <NextDayPill isOn={segment.nextDay} />
            </Touchable>
          )}
        </TimeField>
        <Icon name="arrow-forward" size={16} tone="muted" />
        <TimeField {...timeProps('end')}>
          {toRange(segment).to >= MINUTES_PER_DAY && !hasNoLength(segment) && (
            <NextDayPill isOn accessible role="img" aria-label={t('day.endsNextDay')} />
          )}
        </TimeField>
      </View>
    </Card>
  );
}

function titleOf(segment, { t, labels }) {
  const minutes = hasNoLength(segment) ? 0 : lengthOf(toRange(segment));
  if (minutes === MINUTES_PER_DAY && !segment.isLunch) return t('day.fullDay');
  return joinWithDots(
    t(segment.isLunch ? 'day.unpaid' : 'day.work'),
    labels.duration(minutes * 60),
  );
}

function NextDayPill({ isOn, ...viewProps }) {
  const look = isOn ? 'border-primaryTint bg-primaryTint' : 'border-line bg-card';
  return (
    <View className={`rounded-full border px-2 py-0.5 ${look}`} {...viewProps}>
      <Text
        variant="figure"
        tone={isOn ? 'primary' : 'muted'}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: 12, textDecorationLine: isOn ? 'none' : 'line-through' }}
      >
        {NEXT_DAY_MARK}
      </Text>
    </View>
  );
}
