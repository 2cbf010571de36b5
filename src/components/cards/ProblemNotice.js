import { useWords } from 'context/LanguageContext';

import { Notice } from './Notice';

/** Why a save was refused or failed. Nothing without a `problem`. */
export function ProblemNotice({ problem, children }) {
  const { labels } = useWords();
  return (
    problem && (
      <Notice tone="error" {...labels.problem(problem)}>
        {children}
      </Notice>
    )
  );
}
