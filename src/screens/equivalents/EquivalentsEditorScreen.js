import { useReducer } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { BottomSpace, Button, Card, Footnote, Frame, PAGE, TitleBar } from 'components';
import { useList, useWords } from 'hooks';

import { NoEquivalents } from './parts';
import { SortableRow } from './SortableRow';

export function EquivalentsEditorScreen() {
  const { t } = useWords();
  const list = useList('equivalents');
  const scroller = useAnimatedRef();
  // The grid keeps the dragged order by itself, so after a failed save it has to start again.
  const [gridKey, restoreGrid] = useReducer((key) => key + 1, 0);

  async function saveOrder({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex && !(await list.reorder(data))) restoreGrid();
  }

  return (
    <Frame>
      <TitleBar
        title={t('equivalents.editTitle')}
        action={<Button variant="link" label={t('common.add')} onPress={list.add} />}
      />
      <Animated.ScrollView ref={scroller}>
        <View className={`${PAGE} gap-3`}>
          <Sortable.Grid
            key={gridKey}
            data={list.items}
            keyExtractor={(item) => String(item.id)}
            renderItem={({ item, index }) => <SortableRow item={item} index={index} list={list} />}
            onDragEnd={saveOrder}
            scrollableRef={scroller}
            customHandle
            rowGap={8}
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1.02}
            itemEntering={null}
            itemExiting={null}
          />
          {list.items.length > 0 ? (
            <Footnote>{t('equivalents.editHint')}</Footnote>
          ) : (
            <Card>
              <NoEquivalents />
            </Card>
          )}
          <BottomSpace />
        </View>
      </Animated.ScrollView>
    </Frame>
  );
}
