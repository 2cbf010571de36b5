import { View } from 'react-native';

import { Text, Ticking } from 'components';
import { percentAt } from 'engine/pay/earnings';
import { toStopwatch } from 'engine/time/clockTimes';
import { wallClockAt } from 'engine/time/zones';
import { isPaidDay } from 'engine/work/day';
import { useCalendar, useTick, useWords } from 'hooks';

/** The day's progress and the time to its end, or to the next start. Before the start, both. */
export function Countdowns({ phase: { day, date, isUnderWay, nextDay } }) {
  const { t, labels } = useWords();
  const { zone } = useCalendar();
  const percent = useTick((now) => percentAt(day, now));

  const toEnd = { label: t('home.offWorkIn'), text: (now) => toStopwatch(day.end - now) };
  const done = (
    <Text variant="caption">
      <Text variant="label">{percent}%</Text> {t('home.done')}
    </Text>
  );

  return (
    <View className="gap-1">
      {isPaidDay(day) && <ProgressBar percent={percent} label={t('home.progress')} />}
      {isUnderWay && <Countdown {...toEnd} lead={done} testID="countdown" />}
      {nextDay?.date === day.date && <Countdown {...toEnd} lead={done} variant="label" />}
      {percent === 100 && !isUnderWay && done}
      {nextDay && (
        <Countdown
          lead={
            <Text variant="caption">{labels.moment(wallClockAt(nextDay.start, zone), date)}</Text>
          }
          label={t('home.workStartsIn')}
          text={(now) => labels.wait(nextDay.start - now)}
          testID="countdown"
        />
      )}
    </View>
  );
}

function ProgressBar({ percent, label }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="mb-1 h-2.5 overflow-hidden rounded-full bg-track"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}

function Countdown({ lead, label, text, variant = 'heading', testID }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      {lead}
      <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="caption">{label}</Text>
        <Text variant={variant} tabular testID={testID}>
          <Ticking text={text} />
        </Text>
      </View>
    </View>
  );
}
