import { View } from 'react-native';

import { useCalendar } from 'context/CalendarContext';
import { useWords } from 'context/LanguageContext';
import { addMonths, datesInMonth, daysSinceMonday } from 'engine/time/dates';

import { IconButton } from '../buttons/IconButton';
import { Card } from '../cards/Card';
import { Text } from '../text/Text';
import { DayGrid } from './DayGrid';

export function MonthCalendar({ month, onChangeMonth, ...gridProps }) {
  const { t, labels } = useWords();
  const calendar = useCalendar();
  const dates = datesInMonth(month);
  const turn = (count) => () => onChangeMonth(addMonths(month, count));

  return (
    <Card className="px-3 pb-3 pt-1">
      <View className="flex-row items-center">
        <IconButton icon="chevron-back" label={t('overrides.previousMonth')} onPress={turn(-1)} />
        <Text variant="heading" role="heading" className="flex-1 text-center">
          {labels.month(month)}
        </Text>
        <IconButton icon="chevron-forward" label={t('overrides.nextMonth')} onPress={turn(1)} />
      </View>
      <DayGrid
        days={dates.map(calendar.dayOn)}
        indent={daysSinceMonday(dates[0])}
        exceptionsOnly
        {...gridProps}
      />
    </Card>
  );
}
