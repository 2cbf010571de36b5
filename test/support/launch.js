import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { deviceTimePicker } from 'services/timePicker';

import App from '../../App';
import { createTestAppState } from '../standIns/appState';
import { createTestClock } from '../standIns/clock';
import { createTestHomeLink } from '../standIns/homeLink';
import { createTestLiveCard } from '../standIns/liveCard';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { seedOnboardedStorage } from './onboarding';
import { inShanghai } from './plans';

export const createServices = ({ at = '2027-01-11 10:00', ...replaced } = {}) => ({
  storage: createMemoryStorage(),
  clock: createTestClock(inShanghai(at)),
  appState: createTestAppState(),
  locale: { languages: () => ['en'], region: () => 'GB' },
  haptics: { tap: jest.fn() },
  timePicker: deviceTimePicker,
  liveCard: createTestLiveCard(),
  homeLink: createTestHomeLink(),
  storeSnapshot: jest.fn(),
  ...replaced,
});

export async function createOnboardedServices({
  pay,
  schedule,
  settings,
  changes,
  ...serviceOptions
} = {}) {
  const services = createServices(serviceOptions);
  await seedOnboardedStorage(services.storage, { pay, schedule, settings, changes });
  return services;
}

/** Does something, then lets every render and write that follows from it finish. */
export const step = (action) => act(async () => void action());

export async function startApp(services, options) {
  render(<App services={services} />, options);
  await step(() => {});
  return services;
}

export const launch = async (setUp) => startApp(await createOnboardedServices(setUp));

/** Kills the app and opens it again. */
export function relaunch(services) {
  screen.unmount();
  return startApp(services);
}

export async function passSeconds({ clock }, seconds) {
  for (let second = 0; second < seconds; second += 1) await step(clock.tick);
}

export const setTime = ({ clock }, time) => step(() => clock.setTime(inShanghai(time)));

export const press = (name, role = 'button') =>
  step(() => fireEvent.press(screen.getByRole(role, { name })));

export const type = (label, text) =>
  step(() => fireEvent.changeText(screen.getByLabelText(label), text));
