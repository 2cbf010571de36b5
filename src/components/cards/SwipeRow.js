import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useWords } from 'context/LanguageContext';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Row } from './Row';

/** A Row that a swipe to the left offers to delete. Screen readers get that as an action. */
export function SwipeRow({ onDelete, onPress, actions = [], handle, ...rowProps }) {
  const { t } = useWords();
  const swipeable = useRef(null);
  const [isOpen, setOpen] = useState(false);

  const deleteLabel = t('common.deleteNamed', { name: rowProps.title });
  const allActions = [...actions, { label: deleteLabel, run: onDelete }];
  const close = () => swipeable.current.close();

  const renderDelete = () => (
    <View className="w-20 bg-error">
      {isOpen && (
        <Touchable
          aria-label={deleteLabel}
          className="flex-1 items-center justify-center"
          onPress={() => {
            close();
            onDelete();
          }}
        >
          <Icon name="trash-outline" size={22} tone="card" />
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDelete}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
    >
      <View className="flex-row items-center bg-card">
        <View className="flex-1">
          <Row
            {...rowProps}
            // A swipe with a mouse ends in a press, which must not open the row's form.
            onPress={onPress && (() => !isOpen && onPress())}
            accessory={null}
            accessibilityActions={allActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              allActions.find(({ label }) => label === nativeEvent.actionName)?.run()
            }
          />
        </View>
        {handle}
      </View>
    </Swipeable>
  );
}
