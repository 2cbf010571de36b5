import { screen } from '@testing-library/react-native';

import { createTestLiveCard } from '../../standIns/liveCard';
import { openSetting } from '../../support/interactions';
import {
  launch,
  createOnboardedServices,
  press,
  relaunch,
  startApp,
  step,
  type,
} from '../../support/launch';

const queryOffer = () => screen.queryByText('Put it on your lock screen');
const querySwitch = (name) => screen.queryByRole('switch', { name });

async function leaveAndReturn({ appState }) {
  await step(() => appState.setForeground(false));
  await step(() => appState.setForeground(true));
}

const createAndroidLiveCard = () =>
  createTestLiveCard({
    permissionName: 'notifications',
    permission: 'requestable',
    permissionAfterRequest: 'requestable',
  });

describe('Home’s offer', () => {
  test('starts no card and requests no permission until it is accepted', async () => {
    const { liveCard } = await launch();
    expect(queryOffer()).toBeOnTheScreen();
    expect(liveCard.start).not.toHaveBeenCalled();
    expect(liveCard.requestPermission).not.toHaveBeenCalled();
  });

  test.each([
    ['Turn on', 1],
    ['No thanks', 0],
  ])('is not repeated after "%s"', async (answer, expectedCardCount) => {
    const app = await launch();
    await press(answer);
    await relaunch(app);
    expect(queryOffer()).toBeNull();
    expect(app.liveCard.cards).toHaveLength(expectedCardCount);
  });

  test('is absent without pay', async () => {
    await launch({ pay: null });
    expect(queryOffer()).toBeNull();
  });

  test('is absent while the permission is denied', async () => {
    await launch({ liveCard: createTestLiveCard({ permission: 'denied' }) });
    expect(queryOffer()).toBeNull();
  });

  test('explains a refused permission request', async () => {
    await launch({ liveCard: createAndroidLiveCard() });
    await press('Turn on');
    expect(screen.getByText('Enable notifications in system settings')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function launchSettings(liveCard) {
    const app = await launch({ liveCard });
    await press('Settings');
    return app;
  }

  test('the switch starts and ends the card', async () => {
    const { liveCard } = await launchSettings(createTestLiveCard({ permission: 'requestable' }));
    await press(/^Live card/, 'switch');
    expect(liveCard.cards).toHaveLength(1);
    await press(/^Live card/, 'switch');
    expect(liveCard.cards).toHaveLength(0);
  });

  test('a denied permission replaces the switches with a link to system settings', async () => {
    const { liveCard } = await launchSettings(createTestLiveCard({ permission: 'denied' }));
    expect(querySwitch(/^Live card|^Hide on background/)).toBeNull();
    await press(/Enable Live Activities in system settings/, 'link');
    expect(liveCard.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a refused Android request replaces the switch with the link', async () => {
    await launchSettings(createAndroidLiveCard());
    await press(/^Live card/, 'switch');
    expect(querySwitch(/^Live card/)).toBeNull();
    expect(screen.getByRole('link', { name: /Enable notifications/ })).toBeOnTheScreen();
  });

  test('a permission granted in system settings takes effect on foreground', async () => {
    const app = await launchSettings(createAndroidLiveCard());
    await press(/^Live card/, 'switch');
    app.liveCard.permission = 'granted';
    await leaveAndReturn(app);
    expect(querySwitch(/^Live card/)).toBeChecked();
    expect(app.liveCard.cards).toHaveLength(1);
  });
});

test.each(['getPermission', 'start', 'end'])(
  'Home runs with no card when %s fails',
  async (method) => {
    const liveCard = createTestLiveCard({ [method]: () => Promise.reject(new Error(method)) });
    await launch({ liveCard, settings: { liveEnabled: true } });
    expect(screen.getByTestId('work-state')).toHaveTextContent('Working');
    expect(liveCard.cards).toEqual([]);
  },
);

describe('a widget tap', () => {
  test.each(['Settings', 'Calculator'])('returns from %s to Home', async (screenName) => {
    const { homeLink } = await launch();
    await press(screenName);
    await step(homeLink.tapWidget);
    expect(screen.getByTestId('work-state')).toBeOnTheScreen();
  });

  test('asks before it discards an edited form', async () => {
    const { homeLink } = await launch();
    await openSetting(/^Pay/);
    await type('Pay a month', '30000');
    await step(homeLink.tapWidget);
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('when the database fails to open', () => {
  async function launchWithFailedDatabase() {
    const services = await createOnboardedServices({ settings: { liveEnabled: true } });
    services.liveCard.cards = [{ amount: '¥125.00' }];
    jest.spyOn(services.storage, 'open').mockRejectedValueOnce(new Error('not a database'));
    return startApp(services);
  }

  test('the previous process’s card is ended', async () => {
    const { liveCard } = await launchWithFailedDatabase();
    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(liveCard.cards).toEqual([]);
  });

  test('a reset writes the placeholder snapshot', async () => {
    const { storeSnapshot } = await launchWithFailedDatabase();
    await press('Reset data');
    await press('Reset');
    await step(jest.runOnlyPendingTimers);
    expect(JSON.parse(storeSnapshot.mock.lastCall[0]).timeline).toMatchObject([
      { message: 'Open the app to set pay' },
    ]);
  });
});
