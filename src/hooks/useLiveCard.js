import { useStore } from 'zustand';

import { setSettings } from 'context/changes';
import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';
import { useLiveCardController } from 'context/SystemSurfacesContext';
import { useServices } from 'context/ServicesContext';
import { useStored } from 'context/StoreContext';

import { useQuickSave } from './useQuickSave';

/** The live card's setting, and whether a missing permission blocks it. */
export function useLiveCard() {
  const { t } = useWords();
  const { liveCard } = useServices();
  const { permissionStore, requestPermission } = useLiveCardController();
  const save = useQuickSave();
  const isEnabled = useStored((state) => state.settings.liveEnabled);
  // Enabling requests the permission, so one that is still 'requestable' has been refused.
  const isBlocked = useStore(
    permissionStore,
    ({ permission }) => permission === 'denied' || (permission === 'requestable' && isEnabled),
  );

  /** Saves even after a refusal, so that the card starts once system settings allow it. */
  async function enableCard() {
    const isGranted = await requestPermission();
    const isSaved = await save(setSettings({ liveEnabled: true, liveOffered: true }));
    return { isGranted, isSaved };
  }

  return {
    isEnabled,
    isBlocked,
    blockedMessage: t(`liveCard.blocked.${liveCard.permissionName}`),
    enableCard,
    disableCard: () => save(setSettings({ liveEnabled: false, liveOffered: true })),
    openSettings: () => liveCard.openSettings(),
  };
}

/** Home's offer of the live card, which is visible until the user answers it or uses the setting. */
export function useLiveCardOffer() {
  const { t } = useWords();
  const { showToast } = useFeedback();
  const { isEnabled, isBlocked, blockedMessage, enableCard, disableCard } = useLiveCard();
  const isUnanswered = useStored((state) => !state.settings.liveOffered);

  async function acceptOffer() {
    const { isGranted, isSaved } = await enableCard();
    if (!isGranted) showToast({ kind: 'failed', message: blockedMessage });
    else if (isSaved) showToast({ kind: 'done', message: t('liveCard.offer.accepted') });
  }

  return {
    isVisible: isUnanswered && !isEnabled && !isBlocked,
    acceptOffer,
    declineOffer: disableCard,
  };
}
