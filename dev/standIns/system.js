// The parts of a phone's operating system that hold the widgets and the live card.

import { createStore } from 'zustand';

import { deviceAppState } from 'services/appState';

export const systemStore = createStore(() => ({
  snapshotJson: null,
  card: null,
  isBackground: false,
  isPermissionDenied: false,
}));

export const storeSnapshot = async (snapshotJson) => systemStore.setState({ snapshotJson });

const getPermission = async () =>
  systemStore.getState().isPermissionDenied ? 'denied' : 'granted';

export const devLiveCard = {
  permissionName: 'liveActivities',
  getPermission,
  requestPermission: getPermission,
  openSettings: () => systemStore.setState({ isBackground: true }),
  start: async (card) => systemStore.setState({ card }),
  update: async (card) => systemStore.setState((state) => ({ card: state.card && card })),
  end: async () => systemStore.setState({ card: null }),
};

/** Runs `applyChange` with the app in the background, as it is while system settings are open. */
export function changeSystemSetting(applyChange) {
  const { isBackground } = systemStore.getState();
  systemStore.setState({ isBackground: true });
  applyChange();
  systemStore.setState({ isBackground });
}

export const setPermissionDenied = (isPermissionDenied) =>
  changeSystemSetting(() => systemStore.setState({ isPermissionDenied, card: null }));

export const devAppState = {
  isForeground: () => deviceAppState.isForeground() && !systemStore.getState().isBackground,

  subscribe(listener) {
    const unsubscribeFromTab = deviceAppState.subscribe(listener);
    const unsubscribeFromSystem = systemStore.subscribe((state, previous) => {
      if (state.isBackground !== previous.isBackground) listener();
    });
    return () => {
      unsubscribeFromTab();
      unsubscribeFromSystem();
    };
  },
};

const WIDGET_TAP_EVENT = 'widgettap';

export const devHomeLink = {
  subscribe(listener) {
    addEventListener(WIDGET_TAP_EVENT, listener);
    return () => removeEventListener(WIDGET_TAP_EVENT, listener);
  },
};

export function tapWidget() {
  systemStore.setState({ isBackground: false });
  dispatchEvent(new Event(WIDGET_TAP_EVENT));
}
