import { finishOnboarding, setPay, setSettings, together } from 'context/changes';
import { DEFAULT_SCHEDULE } from 'engine/schedule/plan';
import { wordsIn } from 'locales';

import { SALARY } from './plans';

/** Writes the data of a finished onboarding, then `changes`. `pay: null` means it was skipped. */
export function seedOnboardedStorage(
  storage,
  { pay = SALARY, schedule, settings = {}, changes = [] },
) {
  const applyChanges = together([
    finishOnboarding({ ...DEFAULT_SCHEDULE, ...schedule }, wordsIn('en').t),
    ...(pay ? [setPay(pay)] : []),
    setSettings(settings),
    ...changes,
  ]);
  return storage.transact((tables) => applyChanges(tables, {}));
}
