import { View } from 'react-native';

import { Card, Placard, Text, Timeline } from 'components';
import { hasNoLength, splitAroundLunches } from 'engine/schedule/checkDay';
import { extentOf, paidMinutesOf, rangesOf } from 'engine/schedule/segments';
import { MINUTES_PER_DAY, toClockTime } from 'engine/time/clockTimes';
import { useWords } from 'hooks';

export function DaySummary({ day: { kind, position, days }, draft }) {
  const { t, labels } = useWords();
  if (draft.length === 0) {
    return (
      <Card>
        <Placard
          icon="leaf-outline"
          tone="rest"
          title={t('states.rest')}
          message={t('day.restHint')}
        />
      </Card>
    );
  }

  const segments = splitAroundLunches(draft.filter((segment) => !hasNoLength(segment)));
  const extent = extentOf(draft);

  function nameOf(minutes) {
    const reached = (position + Math.floor(minutes / MINUTES_PER_DAY)) % days.length;
    return t('time.moment', {
      day: labels.patternDay({ kind, position: reached }, 'short'),
      time: toClockTime(minutes),
    });
  }

  return (
    <Card title={t('time.paid', { duration: labels.duration(60 * paidMinutesOf(segments)) })}>
      <Timeline ranges={rangesOf(segments)} extent={extent} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{nameOf(extent.from)}</Text>
        <Text variant="caption">{nameOf(extent.to)}</Text>
      </View>
    </Card>
  );
}
