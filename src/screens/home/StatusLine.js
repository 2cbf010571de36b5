import { Money, Text } from 'components';
import { isPublicDayOff } from 'engine/schedule/lookup';
import { isPaid } from 'engine/schedule/segments';
import { wallClockAt } from 'engine/time/zones';
import { useCalendar, useWords } from 'hooks';

const LINE = { variant: 'caption', className: 'text-center' };

/** Under the amount: how fast it grows, or why it stands still. */
export function StatusLine({ phase }) {
  const { t } = useWords();
  const { zone } = useCalendar();
  if (phase.state !== 'working') return <Text {...LINE}>{whyStill(phase, zone, t)}</Text>;

  const phrase = (amount) => t('home.everySecond', { amount });
  return <Money {...LINE} amount={phase.day.rates.perSecond} kind="rate" phrase={phrase} />;
}

function whyStill({ state, day, from }, zone, t) {
  if (state === 'rest') return t(isPublicDayOff(day) ? 'home.onHoliday' : 'home.resting');
  if (from >= day.end) return t('home.dayDone');
  if (state === 'off') return t('home.startsAt', wallClockAt(day.start, zone));

  const resumesAt = day.spans.find((span) => isPaid(span) && span.from > from)?.from ?? day.end;
  return t('home.pausedUntil', wallClockAt(resumesAt, zone));
}

export function LastShiftLine({ day }) {
  const { t } = useWords();
  const { time } = wallClockAt(day.end, useCalendar().zone);
  const phrase = (amount) => t('home.lastShift', { amount, time });
  return (
    <Money variant="label" className="pt-1 text-center" amount={day.rates.daily} phrase={phrase} />
  );
}
