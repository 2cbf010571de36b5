import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { planOf } from 'engine/schedule/plan';
import { createCalendar } from 'engine/work/calendar';

import { useStored } from './StoreContext';
import { useTicker } from './TickContext';

const CalendarContext = createContext(null);

/** A change of plan or zone makes a new calendar, which recomputes everything. */
export function CalendarProvider({ children }) {
  const plan = useStored(useShallow(planOf));
  const zone = useStore(useTicker(), (moment) => moment.zone);
  const calendar = useMemo(() => createCalendar(plan, zone), [plan, zone]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

export const useCalendar = () => useContext(CalendarContext);
