import { setSettings } from 'context/changes';
import { useWords } from 'context/LanguageContext';
import { useAppStore, useIsMasked } from 'context/StoreContext';

import { useQuickSave } from './useQuickSave';

/** The props of the eye button. */
export function usePrivacyToggle() {
  const { t } = useWords();
  const store = useAppStore();
  const save = useQuickSave();
  const isMasked = useIsMasked();

  return {
    icon: isMasked ? 'eye-off-outline' : 'eye-outline',
    label: t(isMasked ? 'common.showAmounts' : 'common.hideAmounts'),
    onPress() {
      // Someone may be looking, so masking neither waits for the database nor depends on it.
      store.setState({ isMasked: !isMasked });
      save(setSettings({ leftMasked: !isMasked }));
    },
  };
}
