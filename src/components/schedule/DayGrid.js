import { View } from 'react-native';

import { useWords } from 'context/LanguageContext';
import { categoryOf } from 'engine/schedule/lookup';
import { addDays, datesFrom, partsOf, weekdayOf } from 'engine/time/dates';

import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { DAY_LOOKS } from './dayLooks';

const COLUMNS = 7;
const COLUMN = 'w-[14.28%]';

// Seven columns leave little room, so the grid's type grows only a little with the system's.
const capped = (fontSize) => ({
  maxFontSizeMultiplier: 1.15,
  style: { fontSize, lineHeight: fontSize + 5 },
});

/**
 * Consecutive resolved `days` in seven columns, starting `indent` columns in.
 * With `exceptionsOnly`, the days that follow the pattern stay plain.
 */
export function DayGrid({ days, indent = 0, ...cellProps }) {
  const { labels } = useWords();
  return (
    <View className="-mx-0.5 flex-row flex-wrap">
      {datesFrom(addDays(days[0].date, -indent), COLUMNS).map((date, column) => (
        <Text
          key={column}
          aria-hidden
          variant="caption"
          className={`${COLUMN} pb-1 text-center`}
          {...capped(13)}
        >
          {labels.weekday(weekdayOf(date), 'column')}
        </Text>
      ))}
      {Array.from({ length: indent }, (_, column) => (
        <View key={column} className={COLUMN} />
      ))}
      {days.map((day, index) => (
        <DayCell key={index} day={day} {...cellProps} />
      ))}
    </View>
  );
}

function DayCell({ day, exceptionsOnly = false, markedDate, onPressDate }) {
  const { labels } = useWords();
  const category = categoryOf(day);
  const isPlain = exceptionsOnly && day.source === 'pattern';
  const tone = isPlain && category === 'workday' ? 'ink' : DAY_LOOKS[category].tone;
  const ground = isPlain || category === 'rest' ? 'bg-card' : `bg-${tone}Tint`;
  const Box = onPressDate ? Touchable : View;

  return (
    <Box
      accessible
      role={onPressDate ? 'button' : 'img'}
      aria-label={labels.dayInFull(day)}
      testID="day-cell"
      className={`${COLUMN} p-0.5`}
      onPress={() => onPressDate(day.date)}
    >
      <View className={`h-11 items-center justify-center rounded-input ${ground}`}>
        {day.date === markedDate && (
          <View className="absolute inset-0 rounded-input border-2 border-primary" />
        )}
        <Text variant="strong" tone={tone} {...capped(15)}>
          {partsOf(day.date).day}
        </Text>
        {!isPlain && (
          <Text variant="small" tone={tone} numberOfLines={1} {...capped(10)}>
            {labels.dayInBrief(day)}
          </Text>
        )}
      </View>
    </Box>
  );
}
