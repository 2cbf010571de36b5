import { useMemo } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { useTick } from 'context/TickContext';
import { createCalendar } from 'engine/work/calendar';

/** The current phase of the work day. It re-renders a few times a day, not on every tick. */
export const usePhase = () => useTick(useCalendar().phaseAt);

export function useWorkDate() {
  const calendar = useCalendar();
  return useTick((now) => calendar.phaseAt(now).day.date);
}

/** The calendar and phase that a plan not yet saved would give. */
export function usePreview(plan) {
  const { zone } = useCalendar();
  const calendar = useMemo(() => createCalendar(plan, zone), [plan, zone]);
  return { calendar, phase: useTick(calendar.phaseAt) };
}
