import { toDecimal } from 'engine/pay/money';
import { DECIMALS, moneyText } from 'engine/pay/moneyText';
import { isPaid } from 'engine/schedule/segments';
import { SECONDS_PER_DAY } from 'engine/time/dates';
import { resolvePhase } from 'engine/work/phase';

import { buildCountdown } from './countdown';

export const TIMELINE_SECONDS = 14 * SECONDS_PER_DAY;

/**
 * Builds the data that the widgets read; docs/widgets.md lists its fields. `calendar` is null when
 * no pay is set. An absent value is undefined and never null, which iOS UserDefaults rejects.
 */
export function buildSnapshot(inputs, now) {
  const { calendar, words, isMasked } = inputs;
  if (!calendar) {
    const timeline = [{ startEpoch: now, message: words.t('widget.setPay') }];
    return { privacy: isMasked, writtenAt: now, timeline };
  }

  const { day, state } = resolvePhase(calendar, now);
  const { perSecond } = day.rates;
  return {
    perSecond: isMasked ? undefined : Number(toDecimal(perSecond, DECIMALS.rate(perSecond))),
    segmentsToday: day.spans
      .filter(isPaid)
      .map(({ from, to }) => ({ startEpoch: from, endEpoch: to })),
    state,
    privacy: isMasked,
    writtenAt: now,
    timeline: buildTimeline(inputs, now),
  };
}

function buildTimeline(inputs, now) {
  const entries = [];
  let startEpoch = now;
  while (startEpoch <= now + TIMELINE_SECONDS) {
    const phase = resolvePhase(inputs.calendar, startEpoch);
    entries.push({ startEpoch, ...describePhase(phase, inputs) });
    startEpoch = phase.to;
  }
  return [...entries, { startEpoch, message: inputs.words.t('widget.expired') }];
}

function describePhase(phase, { calendar, words, isMasked }) {
  const { t } = words;
  if (phase.countdownTo === null) return { message: t('home.noWorkAhead') };

  const rateDay = phase.rateDay ?? phase.day;
  return {
    state: phase.state,
    stateLabel: t(`states.${phase.state}`),
    rate: moneyText(rateDay.rates.perSecond, { kind: 'rate', isMasked }),
    rateCaption: t('pay.rates.perSecond'),
    rateNote: rateDay.date === phase.day.date ? undefined : t('widget.nextWorkDay'),
    countdown: buildCountdown(phase, calendar.zone, words),
  };
}
