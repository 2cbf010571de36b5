import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useStored } from 'context/StoreContext';
import { checkDay } from 'engine/schedule/checkDay';
import { checkPattern } from 'engine/schedule/checkPlan';
import { draftOf } from 'engine/schedule/dayDraft';
import { weekFrom } from 'engine/schedule/pattern';
import { haveSameHours } from 'engine/schedule/segments';

import { useEditor } from './useEditor';
import { usePlanSave } from './usePlanSave';

/**
 * Edits the day at `position` among a pattern's `days`. A week is stored at once. A rotation goes
 * back to the Schedule screen, whose route is `scheduleKey`, to be previewed before it is stored.
 */
export function useDayForm({ kind, days, position, scheduleKey }) {
  const navigation = useNavigation();
  const schedule = useStored((state) => state.schedule);
  const { saveSchedule } = usePlanSave();
  const [draft, setDraft] = useState(() => draftOf(days[position]));
  const [copyTo, setCopyTo] = useState([]);

  const keep = {
    week: (edited) => saveSchedule({ ...schedule, week: weekFrom(edited) }),
    rotation: (rotationDays) =>
      navigation.dispatch({ ...CommonActions.setParams({ rotationDays }), source: scheduleKey }),
  };

  async function save() {
    const { segments, problem } = checkDay(draft);
    if (problem) return problem;

    const targets = [position, ...copyTo];
    const edited = days.map((day, index) => (targets.includes(index) ? segments : day));
    return checkPattern(kind, edited) ?? keep[kind](edited);
  }

  const editor = useEditor({
    draft: { draft, copyTo },
    isEdited: copyTo.length > 0 || !haveSameHours(draft, days[position]),
    isStored: kind === 'week',
    save,
  });
  return { draft, setDraft, copyTo, setCopyTo, editor };
}
