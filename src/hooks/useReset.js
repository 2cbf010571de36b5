import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';
import { useAppStore } from 'context/StoreContext';

import { useReportFailure } from './useQuickSave';

/** Asks, then empties the database, or replaces its file when it cannot be opened. */
export function useReset() {
  const { t } = useWords();
  const store = useAppStore();
  const { confirm } = useFeedback();
  const reportFailure = useReportFailure();

  return async () => {
    if (!(await confirm(t('settings.resetQuestion', { returnObjects: true })))) return;
    await reportFailure(store.getState().status === 'ready' ? store.reset() : store.erase());
  };
}
