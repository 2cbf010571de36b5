import { useWords } from 'context/LanguageContext';

import { Badge } from '../cards/Badge';

const ICONS = { working: 'flash', lunch: 'restaurant', off: 'moon', rest: 'leaf' };

export function StateBadge({ state, testID }) {
  const { t } = useWords();
  return <Badge icon={ICONS[state]} tone={state} label={t(`states.${state}`)} testID={testID} />;
}
