import { useState } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { useStored } from 'context/StoreContext';
import { planOf, withBasis } from 'engine/schedule/plan';

import { useEditor } from './useEditor';
import { usePlanSave } from './usePlanSave';
import { useRotationDraft } from './useRotationDraft';

/** Which pattern is in use, and everything that is saved along with a rotation. */
export function useScheduleForm() {
  const stored = useStored((state) => state.schedule);
  const { pay, overrides } = useCalendar().plan;
  const { saveSchedule } = usePlanSave();

  const draft = useRotationDraft(stored.rotation);
  const [kind, setKind] = useState(stored.kind);
  const [basis, setBasis] = useState(stored.bases.rotation);
  // By kind, so that trying a shift preset leaves the week's switch alone.
  const [holidayChoices, setHolidayChoices] = useState({});
  const publicHolidays = holidayChoices[kind] ?? stored.publicHolidays;
  const chooseHolidays = (isOn) => setHolidayChoices({ ...holidayChoices, [kind]: isOn });

  const isRotation = kind === 'rotation';
  const switched = { ...stored, kind, publicHolidays };
  const schedule = isRotation
    ? withBasis({ ...switched, rotation: draft.rotation }, basis)
    : switched;

  const hasRotationEdits =
    draft.hasNewDays ||
    draft.length.isEdited ||
    draft.todayNumber.isEdited ||
    basis !== stored.bases.rotation;
  const isSwitching = kind !== stored.kind || publicHolidays !== stored.publicHolidays;
  const canSave = isRotation ? draft.isStarted && (isSwitching || hasRotationEdits) : isSwitching;

  const editor = useEditor({
    fields: isRotation ? [draft.length, draft.todayNumber] : [],
    draft: schedule,
    isEdited: canSave || hasRotationEdits,
    save: () => saveSchedule(schedule),
  });

  function startFrom(preset) {
    draft.startFrom(preset.days);
    chooseHolidays(stored.publicHolidays && !preset.isShiftWork);
  }

  return {
    kind,
    setKind,
    isInUse: kind === stored.kind,
    plan: planOf({ pay, overrides, schedule }),
    draft,
    startFrom,
    setBasis,
    holidays: { isOn: publicHolidays, onChange: chooseHolidays },
    turnsHolidaysOff: stored.publicHolidays && !publicHolidays,
    canSave,
    editor,
  };
}
