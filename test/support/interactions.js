import { fireEvent } from '@testing-library/react-native';

import { press, step, type } from './launch';

export const runAccessibilityAction = (element, actionName) =>
  step(() => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));

/** Starts on Home. `rowName` is the title of a row in Settings. */
export async function openSetting(rowName) {
  await press('Settings');
  await press(rowName);
}

/** Starts and ends on Home. */
export async function changeMonthlyPay(amountText) {
  await openSetting('Pay');
  await type('Pay a month', amountText);
  await press('Save');
  await press('Back');
}

export function failNextTransaction({ storage }, message = 'database or disk is full') {
  jest.spyOn(storage, 'transact').mockRejectedValueOnce(new Error(message));
}
