import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { launch, press, step } from '../support/launch';

/** Each opens the Start picker and replies 08:15 in the format of that platform's native module. */
const PICK_TIME_BY_PLATFORM = {
  async android() {
    NativeModules.RNCTimePicker.open.mockResolvedValueOnce({
      action: 'timeSetAction',
      timestamp: Date.parse('2000-01-01T08:15:42Z'),
      utcOffset: 0,
    });
    await press('Start 09:00');
  },
  async ios() {
    await press('Start 09:00');
    const nativeEvent = { timestamp: Date.parse('2000-01-01T08:15:42Z'), utcOffset: 0 };
    await step(() =>
      fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent }),
    );
    await press('Done');
  },
};

test('the native picker sets a segment’s time without its seconds', async () => {
  await launch();
  await press('Change today');
  await PICK_TIME_BY_PLATFORM[Platform.OS]();
  expect(screen.getByLabelText('Start 08:15')).toBeOnTheScreen();
  expect(screen.getByTestId('override-after')).toHaveTextContent(/8 h 45 min paid/);
});
