import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';

export function useConfirmDelete() {
  const { t } = useWords();
  const { confirm } = useFeedback();
  return (name) =>
    confirm({
      title: t('common.deleteQuestion', { name }),
      message: t('common.deleteWarning'),
      confirmLabel: t('common.delete'),
    });
}
