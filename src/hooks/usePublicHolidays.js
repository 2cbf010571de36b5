import { setSchedule } from 'context/changes';
import { useStored } from 'context/StoreContext';

import { useQuickSave } from './useQuickSave';

/** Whether China's public calendar applies, as the props of a switch. */
export function usePublicHolidays() {
  const save = useQuickSave();
  const schedule = useStored((state) => state.schedule);
  return {
    isOn: schedule.publicHolidays,
    onChange: (publicHolidays) => save(setSchedule({ ...schedule, publicHolidays })),
  };
}
