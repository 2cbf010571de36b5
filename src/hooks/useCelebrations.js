import { useEffect, useState } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { setSettings } from 'context/changes';
import { useMotion } from 'context/motion';
import { useServices } from 'context/ServicesContext';
import { useAppStore, useIsMasked, useStored } from 'context/StoreContext';
import { useTicker } from 'context/TickContext';
import { earnsCoin, isInSecondHalf } from 'engine/work/milestones';

import { useQuickSave } from './useQuickSave';

/**
 * Taps on each whole yuan and counts the coins to draw. Both ends of a tick are priced with today's
 * plan, so a change of pay or schedule, or a return to the app, brings no burst and no drought.
 */
export function useCoinCount() {
  const ticker = useTicker();
  const calendar = useCalendar();
  const { haptics } = useServices();
  const isFelt = useStored((state) => state.settings.haptics);
  const isMasked = useIsMasked();
  const isDrawn = useMotion() && !isMasked;
  const [count, setCount] = useState(0);
  if (!isDrawn && count > 0) setCount(0);

  useEffect(() => {
    return ticker.subscribe((moment, before) => {
      const isWatched = moment.isForeground && before.isForeground && moment.zone === before.zone;
      if (!isWatched || !earnsCoin(calendar.phaseAt(moment.now).day, before.now, moment.now))
        return;
      if (isFelt) haptics.tap();
      if (isDrawn) setCount((drawn) => drawn + 1);
    });
  }, [ticker, calendar, haptics, isFelt, isDrawn]);

  return count;
}

/** The work date whose halfway point has just been seen for the first time, or null. */
export function useHalfwayDate() {
  const ticker = useTicker();
  const calendar = useCalendar();
  const store = useAppStore();
  const save = useQuickSave();
  const [seenDate, setSeenDate] = useState(null);

  useEffect(() => {
    return ticker.subscribe(({ now, isForeground }) => {
      const { day } = calendar.phaseAt(now);
      const isNew =
        day.date !== seenDate && day.date !== store.getState().settings.halfwayCelebratedOn;
      if (!isNew || !isForeground || !isInSecondHalf(day, now)) return;
      setSeenDate(day.date);
      save(setSettings({ halfwayCelebratedOn: day.date }));
    });
  }, [ticker, calendar, store, save, seenDate]);

  return seenDate;
}
