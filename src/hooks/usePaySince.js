import { useMemo, useState } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { useStored } from 'context/StoreContext';
import { useTicker } from 'context/TickContext';
import { runningSlack } from 'engine/pay/slack';

import { usePhase } from './usePhase';

/** The time and pay since an instant, readable at any tick. Null without one. */
function usePaySince(startedAt) {
  const calendar = useCalendar();
  const phase = usePhase();
  return useMemo(
    () => (startedAt === undefined ? null : runningSlack(startedAt, calendar, phase)),
    [startedAt, calendar, phase],
  );
}

export const useRunningSlack = () => usePaySince(useStored((state) => state.openSlack?.startedAt));

export function usePaySinceOpening() {
  const [openedAt] = useState(useTicker().getState().now);
  return usePaySince(openedAt);
}
