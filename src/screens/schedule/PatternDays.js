import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';

import { Card, Icon, RowCard, Stat, Stats, Text, Timeline, Touchable } from 'components';
import { paidSecondsOf, workDaysOf } from 'engine/schedule/pattern';
import { createSegment, extentOf, paidMinutesOf, rangesOf } from 'engine/schedule/segments';
import { useWords } from 'hooks';
import { joinWithDots } from 'locales/labels/marks';

const WAKING_HOURS = createSegment('06:00', '22:00');

/** A week's or a rotation's days on one shared time scale. Each opens the Day Editor. */
export function PatternDays({ kind, days }) {
  const { t, labels } = useWords();
  const navigation = useNavigation();
  const scheduleKey = useRoute().key;
  const extent = extentOf([WAKING_HOURS, ...days.flat()]);
  const count = workDaysOf({ days }).length;

  return (
    <>
      <RowCard>
        {days.map((segments, position) => (
          <DayRow
            key={position}
            day={{ kind, position, segments }}
            extent={extent}
            onPress={() => navigation.navigate('DayEditor', { kind, days, position, scheduleKey })}
          />
        ))}
      </RowCard>
      <Card>
        <Stats>
          <Stat label={t('schedule.workDays', { count })}>
            <Text variant="strong">{count}</Text>
          </Stat>
          <Stat label={t(`schedule.paidPer.${kind}`)}>
            <Text variant="strong">{labels.duration(paidSecondsOf({ days }))}</Text>
          </Stat>
        </Stats>
      </Card>
    </>
  );
}

function DayRow({ day, extent, onPress }) {
  const { labels } = useWords();
  const hours = labels.hours(day.segments);
  const paid = day.segments.length > 0 && labels.duration(60 * paidMinutesOf(day.segments));
  return (
    <Touchable
      aria-label={joinWithDots(labels.patternDay(day), hours, paid)}
      className="flex-row items-center gap-2 py-3 pl-4 pr-3"
      onPress={onPress}
    >
      <Text variant="strong" tabular className={day.kind === 'week' ? 'min-w-11' : 'min-w-14'}>
        {labels.patternDay(day, 'short')}
      </Text>
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" className="shrink">
            {hours}
          </Text>
          {paid && <Text variant="caption">{paid}</Text>}
        </View>
        <Timeline ranges={rangesOf(day.segments)} extent={extent} />
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
