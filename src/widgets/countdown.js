import { wallClockAt } from 'engine/time/zones';
import { joinWithDots } from 'locales/labels/marks';

/** The caption names the target time, because a late Android widget counts past zero. */
export function buildCountdown({ countdownTo, isUnderWay, date }, zone, { t, labels }) {
  const target = wallClockAt(countdownTo, zone);
  return {
    targetEpoch: countdownTo,
    caption: joinWithDots(
      isUnderWay ? t('countdown.untilEnd') : t('countdown.untilStart'),
      isUnderWay ? target.time : labels.moment(target, date),
    ),
  };
}
