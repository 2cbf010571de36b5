import { setSettings } from 'context/changes';
import { useStored } from 'context/StoreContext';

import { useQuickSave } from './useQuickSave';

/** An on-or-off setting, as the props of a switch. */
export function useSetting(name) {
  const save = useQuickSave();
  const isOn = useStored((state) => state.settings[name]);
  return { isOn, onChange: (value) => save(setSettings({ [name]: value })) };
}
