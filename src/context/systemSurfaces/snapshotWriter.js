import { buildSnapshot } from 'widgets/snapshot';

import { subscribeToInputs } from './inputs';

/** Keeps the write out of the first frame, and out of the screen transition that follows a save. */
const WRITE_DELAY_MS = 500;

/** Calls `storeSnapshot(json)` after each change of inputs. Returns a function that stops it. */
export function startSnapshotWriter(storeSnapshot, sources) {
  let timer;
  let isWritePending = false;
  let wasForeground = false;

  async function writeSnapshot(inputs) {
    isWritePending = false;
    try {
      await storeSnapshot(JSON.stringify(buildSnapshot(inputs, sources.ticker.getState().now)));
    } catch {
      // Retried on leaving the app, which is when the widgets become visible.
      isWritePending = true;
    }
  }

  const unsubscribe = subscribeToInputs(sources, (inputs) => {
    const isLeaving = wasForeground && !inputs.isForeground;
    wasForeground = inputs.isForeground;
    // Leaving changes no data, and WidgetKit limits the reloads of an app in the background.
    if (isLeaving && !isWritePending) return;

    isWritePending = true;
    clearTimeout(timer);
    // A timer would not fire in a suspended app.
    if (inputs.isForeground) timer = setTimeout(() => writeSnapshot(inputs), WRITE_DELAY_MS);
    else writeSnapshot(inputs);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
