// react-native-web renders further list rows in an idle callback with no timeout, and Chromium can
// withhold idle time after a scroll. On a phone the list uses a timer with this delay.
const IDLE_TIMEOUT_MS = 50;

const requestBrowserIdleCallback = window.requestIdleCallback;

if (requestBrowserIdleCallback) {
  window.requestIdleCallback = (callback, options) =>
    requestBrowserIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS, ...options });
}
