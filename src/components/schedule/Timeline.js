import { View } from 'react-native';

import { useTick } from 'context/TickContext';
import { lengthOf } from 'engine/schedule/segments';
import { covers } from 'engine/work/day';

const percentOf = (length, extent) => (100 * length) / lengthOf(extent);

/** Work and lunch `ranges` along an `extent`, both in minutes or both in epoch seconds. */
export function Timeline({ ranges, extent, marksNow = false }) {
  return (
    <View aria-hidden className="h-3 justify-center">
      <View className="h-3 overflow-hidden rounded-bar bg-line">
        {ranges.map((range, index) => (
          <View
            key={index}
            className={`absolute h-3 rounded-bar ${range.isLunch ? 'bg-gold' : 'bg-primary'}`}
            style={{
              left: `${percentOf(range.from - extent.from, extent)}%`,
              width: `${percentOf(lengthOf(range), extent)}%`,
            }}
          />
        ))}
      </View>
      {marksNow && <NowMarker extent={extent} />}
    </View>
  );
}

function NowMarker({ extent }) {
  // In quarters of a percent, about a point, so that it moves every minute or so and not every tick.
  const percent = useTick((now) =>
    covers(extent, now) ? Math.round(4 * percentOf(now - extent.from, extent)) / 4 : null,
  );
  if (percent === null) return null;
  return (
    <View
      className="absolute -ml-1 h-6 w-2 rounded-bar border-2 border-card bg-ink"
      style={{ left: `${percent}%` }}
    />
  );
}
