import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useFeedback } from 'context/FeedbackContext';

import { useAnnouncement } from '../cards/Notice';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const LOOKS = {
  done: { icon: 'checkmark-circle', ground: 'bg-ink', ms: 1600 },
  failed: { icon: 'alert-circle', ground: 'bg-error', ms: 5000 },
};
const ABOVE_FOOTER = 84;

/** Shows what `useFeedback().showToast` is given: `{ kind: 'done' | 'failed', message }`. */
export function Toast() {
  const { store, showToast } = useFeedback();
  const toast = useStore(store, (state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), LOOKS[toast.kind].ms);
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  if (!toast) return null;
  const { icon, ground } = LOOKS[toast.kind];
  return (
    <View
      className="absolute left-4 right-4 items-center"
      style={{ bottom: bottom + ABOVE_FOOTER, pointerEvents: 'none' }}
    >
      <View
        role="status"
        className={`max-w-full flex-row items-center gap-2 rounded-amount px-4 py-2.5 ${ground}`}
      >
        <Icon name={icon} size={18} tone="card" />
        <Text variant="label" tone="card" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
