import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { parseWholeNumber } from 'engine/input/numbers';
import { positionOn, ROTATION_LENGTH } from 'engine/schedule/pattern';
import { addDays, daysSinceMonday } from 'engine/time/dates';

import { useField } from './useField';
import { usePhase } from './usePhase';

const useCountField = (initial, range) =>
  useField(String(initial), (text) => parseWholeNumber(text, range), { isCheckedAtOnce: true });

/** A rotation being set up. `days` and `rotation` are null until there is enough to make them. */
export function useRotationDraft(stored) {
  const navigation = useNavigation();
  // In the route's params, where the Day Editor can hand its edits back.
  const enteredDays = useRoute().params?.rotationDays ?? stored?.days;
  // Fixed when the screen opens, so that passing midnight does not shift the cycle.
  const [today] = useState(usePhase().date);

  const length = useCountField(stored?.days.length ?? ROTATION_LENGTH.min, ROTATION_LENGTH);
  const todayRange = { min: 1, max: length.value ?? ROTATION_LENGTH.max };
  const todayNumber = useCountField(stored ? positionOn(stored, today) + 1 : 1, todayRange);

  // Days beyond a shortened cycle stay in `enteredDays`, and come back if it grows again.
  const days =
    enteredDays && length.isValid
      ? Array.from({ length: length.value }, (_, index) => enteredDays[index] ?? [])
      : null;
  const rotation =
    days && todayNumber.isValid ? { anchor: addDays(today, 1 - todayNumber.value), days } : null;

  function startFrom(rotationDays) {
    const isWholeWeeks = rotationDays.length % 7 === 0;
    navigation.setParams({ rotationDays });
    length.setText(String(rotationDays.length));
    todayNumber.setText(String(isWholeWeeks ? daysSinceMonday(today) + 1 : 1));
  }

  return {
    isStarted: Boolean(enteredDays),
    hasNewDays: enteredDays !== stored?.days,
    today,
    length,
    todayNumber,
    todayRange,
    days,
    rotation,
    startFrom,
  };
}
