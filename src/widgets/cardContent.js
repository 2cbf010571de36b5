import { earnedAt } from 'engine/pay/earnings';
import { moneyText } from 'engine/pay/moneyText';
import { wallClockAt } from 'engine/time/zones';

import { buildCountdown } from './countdown';

/** Builds the live card's text. `now` must be between a work day's first start and last end. */
export function buildCardContent({ calendar, words, isMasked, isForeground }, now) {
  const { t } = words;
  const phase = calendar.phaseAt(now);
  return {
    title: t('liveCard.title'),
    state: phase.state,
    stateLabel: t(`states.${phase.state}`),
    amount: moneyText(earnedAt(phase.day, now), { kind: 'earned', isMasked }),
    amountCaption: t('liveCard.earnedToday'),
    asOf: isForeground ? undefined : t('liveCard.asOf', wallClockAt(now, calendar.zone)),
    countdown: buildCountdown(phase, calendar.zone, words),
    startEpoch: phase.day.start,
  };
}
