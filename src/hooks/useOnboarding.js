import { finishOnboarding, setPay, together } from 'context/changes';
import { useWords } from 'context/LanguageContext';
import { useAppStore, useStored } from 'context/StoreContext';

import { useAttempt } from './useAttempt';
import { usePayDraft } from './usePayForm';

export function useOnboarding() {
  const { t } = useWords();
  const { commit } = useAppStore();
  const schedule = useStored((state) => state.schedule);
  const draft = usePayDraft();
  const { attempt, problem } = useAttempt();

  const setUp = (...changes) => commit(together([...changes, finishOnboarding(schedule, t)]));

  return {
    draft,
    problem,
    finish: () => attempt(() => setUp(setPay(draft.pay)), [draft.amount]),
    skip: () => attempt(setUp),
  };
}
