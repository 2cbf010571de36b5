import { View } from 'react-native';

import { Gradient, Money, Text, Ticking } from 'components';
import { toStopwatch } from 'engine/time/clockTimes';
import { useWords } from 'hooks';

const SMALL_PRINT = { variant: 'caption', tone: 'white' };

export function YouCard({ phase, perSecond, sinceOpening }) {
  const words = useWords();
  const { t } = words;
  const note = perSecond ? noteOn(phase, words) : t('figures.noRate');

  return (
    <View className="overflow-hidden rounded-card p-4">
      <Gradient name="header" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong" tone="white">
          {t('figures.you')}
        </Text>
        <Text {...SMALL_PRINT} tabular className="shrink">
          <Ticking
            text={(now) => t('figures.since', { time: toStopwatch(sinceOpening.secondsAt(now)) })}
          />
        </Text>
      </View>
      <Money isBig tone="white" amount={sinceOpening.earnedAt} testID="compare-you" />
      {perSecond && (
        <Money
          {...SMALL_PRINT}
          kind="rate"
          amount={perSecond}
          phrase={(amount) => t('figures.aWorkingSecond', { amount })}
        />
      )}
      {note && <Text {...SMALL_PRINT}>{note}</Text>}
    </View>
  );
}

function noteOn({ state, day, rateDay }, { t, labels }) {
  if (rateDay.date !== day.date) return t('figures.nextRate', { date: labels.date(rateDay.date) });
  return state === 'working' ? null : t('figures.paused');
}
