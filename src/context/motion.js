import { useReducedMotion } from 'react-native-reanimated';

import { useStored } from './StoreContext';

/** Whether things may move. There are no settings to ask while the database is not open. */
export function useMotion() {
  const isReduced = useReducedMotion();
  const isWanted = useStored((state) => state.settings?.animations ?? false);
  return isWanted && !isReduced;
}
