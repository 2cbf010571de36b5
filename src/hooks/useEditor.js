import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';

import { useAttempt } from './useAttempt';

/**
 * A screen that edits something and goes back. `submit` checks the `fields` and runs `save`, and
 * leaving with edits asks first. `finish` ends the same way with another action, such as deleting.
 */
export function useEditor({ fields = [], draft, isEdited = false, save, isStored = true }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const { attempt, problem } = useAttempt(draft);
  const [isFinished, setFinished] = useState(false);
  const isSubmitScheduled = useRef(false);

  const hasEdits = isEdited || fields.some((field) => field.isEdited);
  usePreventRemove(hasEdits && !isFinished, async ({ data }) => {
    if (await confirm(t('common.discard', { returnObjects: true })))
      navigation.dispatch(data.action);
  });

  // Declared after usePreventRemove, so that its listener sees `isFinished` before goBack runs.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function finish(action, { message, checking }) {
    if (!(await attempt(action, checking))) return;
    if (message) showToast({ kind: 'done', message });
    setFinished(true);
  }

  const submit = () => finish(save, { message: isStored && t('common.saved'), checking: fields });

  /** Submits after the next render, so that `save` sees a draft change made in the same event. */
  function scheduleSubmit() {
    isSubmitScheduled.current = true;
  }

  useEffect(() => {
    if (!isSubmitScheduled.current) return;
    isSubmitScheduled.current = false;
    submit();
  });

  return { submit, scheduleSubmit, finish, problem };
}
