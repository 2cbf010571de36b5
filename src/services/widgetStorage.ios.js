import { createWidget } from 'expo-widgets';

import { toWidgetProps } from 'widgets/ios/layoutProps';
import { PayWidget } from 'widgets/ios/PayWidget';

// The name must match the widget's in app.json.
const payWidget = createWidget('PayWidget', PayWidget);

export async function storeSnapshot(json) {
  payWidget.updateTimeline(
    JSON.parse(json).timeline.map((entry) => ({
      date: new Date(entry.startEpoch * 1000),
      props: toWidgetProps(entry),
    })),
  );
}
