import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useScheme } from 'theme';
import { EarningsActivity } from 'widgets/ios/EarningsActivity';
import { toActivityProps, toWidgetProps } from 'widgets/ios/layoutProps';
import { PayWidget } from 'widgets/ios/PayWidget';

import { systemStore, tapWidget } from '../standIns/system';
import { compileLayout, NowContext } from './swiftUi';

const CLOCK_POLL_MS = 100;

const renderActivity = compileLayout(EarningsActivity);
const renderWidget = compileLayout(PayWidget);

const readNow = (clock) => Math.floor(clock.nowMs() / 1000);

/** The iOS layouts, drawn from the app's last snapshot and card. They run while the app is stopped. */
export default function PreviewPanel({ clock }) {
  const { card, snapshotJson } = useStore(systemStore);
  const [now, setNow] = useState(() => readNow(clock));

  useEffect(() => {
    const timer = setInterval(() => setNow(readNow(clock)), CLOCK_POLL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <aside className="panel previews" aria-label="Outside the app">
      <NowContext value={now}>
        <h2 lang="en">Widgets</h2>
        {snapshotJson && <Widgets snapshotJson={snapshotJson} now={now} />}
        <h2 lang="en">Live card</h2>
        {card ? (
          <LiveCard content={card} />
        ) : (
          <p className="empty-slot" lang="en">
            None. Once turned on in Settings, it starts when work does.
          </p>
        )}
      </NowContext>
    </aside>
  );
}

function Widgets({ snapshotJson, now }) {
  const colorScheme = useScheme();
  const { timeline } = useMemo(() => JSON.parse(snapshotJson), [snapshotJson]);
  const entry = timeline.findLast(({ startEpoch }) => startEpoch <= now) ?? timeline[0];
  const environment = { colorScheme, widgetRenderingMode: 'fullColor', widgetContentMargins: {} };
  const renderFamily = (widgetFamily) =>
    renderWidget(toWidgetProps(entry), { ...environment, widgetFamily });

  return (
    <div className="surfaces">
      <button className="surface widget medium" data-testid="medium-widget" onClick={tapWidget}>
        {renderFamily('systemMedium')}
      </button>
      <button className="surface widget" data-testid="small-widget" onClick={tapWidget}>
        {renderFamily('systemSmall')}
      </button>
      <p className="widget-note" lang="en">
        The iOS layouts, drawn from what the app last wrote. Click a widget to open Home.
      </p>
    </div>
  );
}

function LiveCard({ content }) {
  const regions = renderActivity(toActivityProps(content));
  return (
    <>
      <div className="surface" data-testid="live-card">
        {regions.banner}
      </div>
      <h2 lang="en">Dynamic Island</h2>
      <div className="surfaces" data-testid="dynamic-island">
        <div className="island compact">
          {regions.compactLeading}
          {regions.compactTrailing}
        </div>
        <div className="island minimal">{regions.minimal}</div>
        <div className="island expanded">
          {regions.expandedLeading}
          {regions.expandedTrailing}
          {regions.expandedBottom}
        </div>
      </div>
    </>
  );
}
