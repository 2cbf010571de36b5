import { Modal, Pressable } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useMotion } from 'context/motion';

/** Dims the screen behind `children`. A tap outside, Android's back and Escape all close it. */
export function Overlay({ label, isOpen, onClose, style, children }) {
  const isMoving = useMotion();
  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      onRequestClose={onClose}
      animationType={isMoving ? 'fade' : 'none'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, ...style }} onAccessibilityEscape={onClose}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={onClose}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
