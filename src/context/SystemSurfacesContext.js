import { createContext, useContext, useEffect, useState } from 'react';

import { createLiveCardController } from './systemSurfaces/liveCardController';
import { startSnapshotWriter } from './systemSurfaces/snapshotWriter';
import { useServices } from './ServicesContext';
import { useAppStore } from './StoreContext';
import { useTicker } from './TickContext';

const LiveCardContext = createContext(null);

/** Syncs the system surfaces (widgets and live card) from the stores, without rendering. */
export function SystemSurfacesProvider({ children }) {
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
