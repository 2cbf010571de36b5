import { useState } from 'react';

import { parseHundredths } from 'engine/input/numbers';
import { fromFen } from 'engine/pay/money';
import { toFigure } from 'engine/pay/moneyText';

/**
 * An input's text and what `parse` makes of it. `value` is undefined while the text is invalid.
 * `error` waits for `check`, so that nobody is told off halfway through typing, unless the field
 * feeds a live result and `isCheckedAtOnce`.
 */
export function useField(initialText, parse, { isCheckedAtOnce = false } = {}) {
  const [text, setText] = useState(initialText);
  const [isChecked, setChecked] = useState(isCheckedAtOnce);
  const { value, error } = parse(text);
  return {
    text,
    setText,
    value,
    error: isChecked ? error : undefined,
    isValid: !error,
    isEdited: text !== initialText,
    check: () => setChecked(true),
  };
}

/** A field whose value is in hundredths: fen for an amount, basis points for a percentage. */
export function useNumberField(initial, rules, options) {
  const initialText = initial === undefined ? '' : toFigure(fromFen(initial), 'price');
  return useField(initialText, (text) => parseHundredths(text, rules), options);
}
