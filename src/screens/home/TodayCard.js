import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button, Card, Text, Timeline } from 'components';
import { weekdayOf } from 'engine/time/dates';
import { wallClockAt } from 'engine/time/zones';
import { hasHours } from 'engine/work/day';
import { useCalendar, useWords } from 'hooks';
import { joinWithDots, markNextDay } from 'locales/labels/marks';

export function TodayCard({ phase: { day, date } }) {
  const { t, labels } = useWords();
  const navigation = useNavigation();
  const reason = labels.reason(day, useCalendar().plan);
  const weekday = labels.weekday(weekdayOf(day.date));

  const change = (
    <Button
      variant="link"
      label={t('home.changeToday')}
      className="-my-2.5"
      onPress={() => navigation.navigate('OverrideEditor', { date: day.date, type: 'workday' })}
    />
  );

  return (
    <Card
      title={day.date === date ? t('time.today') : t('home.shiftOf', { weekday })}
      accessory={change}
    >
      {hasHours(day) ? (
        <Hours day={day} reason={reason} />
      ) : (
        <Text variant="caption">{joinWithDots(t('home.noHours'), reason)}</Text>
      )}
    </Card>
  );
}

function Hours({ day, reason }) {
  const { t, labels } = useWords();
  const { zone } = useCalendar();
  const [start, end] = [day.start, day.end].map((instant) => wallClockAt(instant, zone));
  return (
    <>
      <Timeline ranges={day.spans} extent={{ from: day.start, to: day.end }} marksNow />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="caption">{start.time}</Text>
        <Text variant="caption" className="w-32 grow text-center">
          {joinWithDots(t('time.paid', { duration: labels.duration(day.paidSeconds) }), reason)}
        </Text>
        <Text variant="caption">{markNextDay(end.time, end.date !== day.date)}</Text>
      </View>
    </>
  );
}
