import { useCalendar } from 'context/CalendarContext';
import { setOverride, setSchedule } from 'context/changes';
import { useAppStore } from 'context/StoreContext';
import { checkPlan } from 'engine/schedule/checkPlan';
import { planOf, withOverride } from 'engine/schedule/plan';

import { useWorkDate } from './usePhase';

/** The saves that could make days collide. Each resolves to the problem that refused it, if any. */
export function usePlanSave() {
  const store = useAppStore();
  const { plan } = useCalendar();
  const today = useWorkDate();

  const saveChecked = async (edited, change) =>
    checkPlan(plan, planOf({ ...store.getState(), ...edited }), today) ?? store.commit(change);

  return {
    saveSchedule: (schedule) => saveChecked({ schedule }, setSchedule(schedule)),
    saveOverride: (override) =>
      saveChecked({ overrides: withOverride(plan.overrides, override) }, setOverride(override)),
  };
}
