import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card, Icon, SwipeRow } from 'components';
import { useWords } from 'hooks';

import { PriceEach } from './parts';

export function SortableRow({ item, index, list }) {
  const { t } = useWords();

  // What dragging does, for screen readers.
  function moveAction(label, step) {
    const neighbour = list.items[index + step];
    const swapped = { [item.id]: neighbour, [neighbour?.id]: item };
    return (
      neighbour && {
        label,
        run: () => list.reorder(list.items.map((each) => swapped[each.id] ?? each)),
      }
    );
  }

  const handle = (
    <Sortable.Handle>
      <View className="h-16 w-12 items-center justify-center" testID="drag-handle">
        <Icon name="reorder-three-outline" size={24} tone="muted" />
      </View>
    </Sortable.Handle>
  );

  return (
    <Card className="overflow-hidden">
      <SwipeRow
        emoji={item.icon}
        title={item.name}
        handle={handle}
        actions={[
          moveAction(t('equivalents.moveUp'), -1),
          moveAction(t('equivalents.moveDown'), 1),
        ].filter(Boolean)}
        onPress={() => list.edit(item)}
        onDelete={() => list.remove(item)}
        testID="editable-equivalent"
      >
        <PriceEach item={item} />
      </SwipeRow>
    </Card>
  );
}
