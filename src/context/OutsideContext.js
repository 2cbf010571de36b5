import { createContext, useContext, useEffect, useState } from 'react';

import { createLiveCardController } from './outside/liveCardController';
import { startSnapshotWriter } from './outside/snapshotWriter';
import { useServices } from './ServicesContext';
import { useAppStore } from './StoreContext';
import { useTicker } from './TickContext';

const LiveCardContext = createContext(null);

/** Keeps the widgets and the live card current. Both subscribe to the stores and cause no render. */
export function OutsideProvider({ children }) {
  const { liveCard, locale, storeSnapshot } = useServices();
  const store = useAppStore();
  const ticker = useTicker();
  const [controller] = useState(() =>
    createLiveCardController(liveCard, { store, ticker, locale }),
  );

  useEffect(() => controller.start(), [controller]);
  useEffect(
    () => startSnapshotWriter(storeSnapshot, { store, ticker, locale }),
    [storeSnapshot, store, ticker, locale],
  );

  return <LiveCardContext value={controller}>{children}</LiveCardContext>;
}

export const useLiveCardController = () => useContext(LiveCardContext);
