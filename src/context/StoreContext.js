import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';
import { createAppStore } from './store';

const StoreContext = createContext(null);

export function StoreProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  useEffect(() => {
    store.open();
  }, [store]);
  return <StoreContext value={store}>{children}</StoreContext>;
}

export const useAppStore = () => useContext(StoreContext);

export const useStored = (select) => useStore(useAppStore(), select);

export const useIsMasked = () => useStored((state) => state.isMasked);
