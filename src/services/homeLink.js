import { Linking } from 'react-native';

import { HOME_URL } from 'widgets/homeUrl';

export const deviceHomeLink = {
  /** Calls `listener` when a widget is tapped while the app runs. A cold launch starts on Home. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url === HOME_URL) listener();
    });
    return () => subscription.remove();
  },
};
