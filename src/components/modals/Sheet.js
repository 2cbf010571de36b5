import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useWords } from 'context/LanguageContext';
import { useMotion } from 'context/motion';

import { IconButton } from '../buttons/IconButton';
import { BottomSpace } from '../layout/Frame';
import { Text } from '../text/Text';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 320;
const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISSING_DRAG = 80;

export function Sheet(props) {
  return (
    <Overlay
      label={props.title}
      isOpen={props.isOpen}
      onClose={props.onClose}
      style={{ justifyContent: 'flex-end' }}
    >
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, lead, action, footer, isOpen, onClose, children }) {
  const { t } = useWords();
  const { slideStyle, dragDown } = useSlide(isOpen, onClose);
  return (
    <Animated.View style={[{ maxHeight: '85%' }, slideStyle]}>
      <View className="w-full max-w-page shrink self-center rounded-t-sheet bg-card">
        <GestureDetector gesture={dragDown}>
          <View collapsable={false} className="gap-2 pb-2 pl-4 pr-2 pt-2.5">
            <View className="h-1 w-10 self-center rounded-full bg-line" />
            <View className="flex-row flex-wrap-reverse items-center">
              <View className="max-w-full grow">
                {lead}
                <Text variant="title" role="heading">
                  {title}
                </Text>
              </View>
              <View className="ml-auto flex-row items-center gap-1">
                {action}
                <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </View>
        </GestureDetector>
        {children}
        {footer && <View className="px-4 pt-4">{footer}</View>}
        <BottomSpace />
      </View>
    </Animated.View>
  );
}

function useSlide(isOpen, onClose) {
  const isMoving = useMotion();
  const offset = useSharedValue(isMoving ? SLIDE_DISTANCE : 0);

  useEffect(() => {
    if (isMoving) offset.set(withTiming(isOpen ? 0 : offset.get() + SLIDE_DISTANCE, SLIDE));
  }, [isMoving, isOpen, offset]);

  const dragDown = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISSING_DRAG) onClose();
      else offset.set(isMoving ? withTiming(0, SLIDE) : 0);
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { slideStyle, dragDown };
}
