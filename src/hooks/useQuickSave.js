import { useCallback } from 'react';

import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';
import { useAppStore } from 'context/StoreContext';

/** Waits for a write that has no form to show a failure in, and resolves to whether it worked. */
export function useReportFailure() {
  const { t } = useWords();
  const { showToast } = useFeedback();
  return useCallback(
    async (writing) => {
      try {
        await writing;
        return true;
      } catch {
        showToast({ kind: 'failed', message: t('common.notSaved') });
        return false;
      }
    },
    [showToast, t],
  );
}

/** Commits a change straight from a switch or a swipe. */
export function useQuickSave() {
  const { commit } = useAppStore();
  const reportFailure = useReportFailure();
  return useCallback((change) => reportFailure(commit(change)), [commit, reportFailure]);
}
