import { AppState } from 'react-native';

export const deviceAppState = {
  // iOS is 'inactive' under Control Centre or the app switcher, with the app still in view.
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
