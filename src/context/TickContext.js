import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useServices } from './ServicesContext';
import { createTicker } from './ticker';

const TickContext = createContext(null);

export function TickProvider({ children }) {
  const services = useServices();
  const [ticker] = useState(() => createTicker(services));
  useEffect(() => ticker.run(), [ticker]);
  return <TickContext value={ticker}>{children}</TickContext>;
}

export const useTicker = () => useContext(TickContext);

/** `read(now)`, kept current. It re-renders only when that changes and its screen is on top. */
export function useTick(read) {
  const ticker = useTicker();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => subscribeWhileOnTop(ticker, screen, listener),
    [ticker, screen],
  );
  return useSyncExternalStore(subscribe, () => read(ticker.getState().now));
}

function subscribeWhileOnTop(ticker, screen, listener) {
  let isOnTop = screen.isFocused();
  const subscriptions = [
    ticker.subscribe(() => isOnTop && listener()),
    screen.addListener('blur', () => {
      isOnTop = false;
    }),
    screen.addListener('focus', () => {
      isOnTop = true;
      listener();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
