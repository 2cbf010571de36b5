import { useRef } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { startSlack, stopSlack } from 'context/changes';
import { useServices } from 'context/ServicesContext';
import { useStored } from 'context/StoreContext';
import { stoppedSlack } from 'engine/pay/slack';

import { useQuickSave } from './useQuickSave';

const DOUBLE_TAP_MS = 500;

/** Starts the timer, or stops it when it is running. */
export function useSlackToggle() {
  const calendar = useCalendar();
  const { clock } = useServices();
  const save = useQuickSave();
  const open = useStored((state) => state.openSlack);
  const press = useRef({ atMs: -Infinity, isSaving: false });

  return async () => {
    const atMs = clock.nowMs();
    // One button does both, so a double tap would undo itself.
    if (press.current.isSaving || Math.abs(atMs - press.current.atMs) < DOUBLE_TAP_MS) return;

    press.current = { atMs, isSaving: true };
    const now = Math.floor(atMs / 1000);
    await save(open ? stopSlack(stoppedSlack(open, calendar, now)) : startSlack(now));
    press.current.isSaving = false;
  };
}
