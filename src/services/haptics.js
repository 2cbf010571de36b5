import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const deviceHaptics = {
  // A missed tap is not worth telling anyone about.
  tap: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
