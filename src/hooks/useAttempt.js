import { useRef, useState } from 'react';

const SAVE_FAILED = { code: 'saveFailed' };

/**
 * Runs the action that finishes a form, and resolves to whether it did. The action returns a
 * problem to refuse. That `problem`, or a failure, shows for as long as `draft` stays the same.
 */
export function useAttempt(draft) {
  const draftKey = JSON.stringify(draft);
  const [last, setLast] = useState({ draftKey, problem: null });
  // Stays set after a success, while the screen slides away, so that a double tap saves once.
  const isTaken = useRef(false);

  async function attempt(action, fields = []) {
    fields.forEach((field) => field.check());
    if (isTaken.current || !fields.every((field) => field.isValid)) return false;

    isTaken.current = true;
    const problem = (await action().catch(() => SAVE_FAILED)) ?? null;
    isTaken.current = !problem;
    setLast({ draftKey, problem });
    return !problem;
  }

  return { attempt, problem: last.draftKey === draftKey ? last.problem : null };
}
