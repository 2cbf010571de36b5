import { ScrollView } from 'react-native';

/** Jest's ScrollView mock has no scrollable node, and the sortable list subscribes to one. */
export function mockScrollableNode() {
  const scrollableNode = Object.assign(new EventTarget(), { _nativeTag: 1 });
  ScrollView.prototype.getScrollableNode.mockReturnValue(scrollableNode);
}
