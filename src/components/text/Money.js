// Every figure that could give pay away is shown through this file, which masks it.

import { useIsMasked } from 'context/StoreContext';
import { MASK, moneyText } from 'engine/pay/moneyText';

import { BigFigure } from './BigFigure';
import { Text } from './Text';
import { Ticking } from './Ticking';

const isLive = (value) => typeof value === 'function';
const valueAt = (value, now) => (isLive(value) ? value(now) : value);

/** Words an amount for a place that takes only a string, such as an accessibility label. */
export function useMoneyText() {
  const isMasked = useIsMasked();
  return (amount, kind) => moneyText(amount, { kind, isMasked });
}

/**
 * `amount` is an amount, or a function of now for one that ticks. `kind` picks the decimals, and
 * `phrase` puts the figure in a sentence.
 */
export function Money({ amount, kind, phrase = (text) => text, isBig = false, ...textProps }) {
  const toText = useMoneyText();
  const text = (now) => phrase(toText(valueAt(amount, now), kind));

  if (isBig) return <BigFigure text={text} {...textProps} />;
  return (
    <Text className="max-w-full" tabular={isLive(amount)} {...textProps}>
      {isLive(amount) ? <Ticking text={text} /> : text()}
    </Text>
  );
}

/** A count, ratio or share from which pay could be worked out. `text` may be a function of now. */
export function Private({ text, ...textProps }) {
  const isMasked = useIsMasked();
  const shown = isLive(text) ? <Ticking text={text} /> : text;
  return (
    <Text className="max-w-full" tabular={isLive(text)} {...textProps}>
      {isMasked ? MASK : shown}
    </Text>
  );
}
