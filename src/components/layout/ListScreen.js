import { FlatList, View } from 'react-native';

import { BottomSpace, Frame, PAGE } from './Frame';
import { TitleBar } from './TitleBar';

/** Draws only the rows in or near view, so a long list opens and ticks like a short one. */
export function LongList({ items, renderRow, ...listProps }) {
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => renderRow(item, index)}
      initialNumToRender={7}
      windowSize={3}
      {...listProps}
    />
  );
}

/** A screen that is one LongList, with cards `above` it and a note `below`. */
export function ListScreen({ title, action, above, below, ...listProps }) {
  return (
    <Frame>
      <TitleBar title={title} action={action} />
      <LongList
        {...listProps}
        contentContainerClassName={PAGE}
        ListHeaderComponent={<View className="gap-3 pb-3 pt-0.5">{above}</View>}
        ListFooterComponent={
          <>
            {below}
            <BottomSpace />
          </>
        }
      />
    </Frame>
  );
}
