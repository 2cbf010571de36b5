import { useNavigation } from '@react-navigation/native';

import { Card, DayGrid, ExceptionRow, MissingYearNotice, RowCard } from 'components';
import { datesFrom } from 'engine/time/dates';
import { exceptionsOn } from 'engine/work/exceptions';
import { useCalendar, useWords } from 'hooks';

export function DaysAhead({ phase }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const [today, ...ahead] = datesFrom(phase.day.date, 8);
  const exceptions = exceptionsOn(calendar, ahead);
  const edit = (date) => navigation.navigate('OverrideEditor', { date });

  return (
    <>
      <Card title={t('home.nextDays')}>
        <DayGrid days={ahead.map(calendar.dayOn)} onPressDate={edit} />
      </Card>
      {exceptions.length > 0 && (
        <RowCard>
          {exceptions.map((exception) => (
            <ExceptionRow
              key={exception.day.date}
              exception={exception}
              onPress={() => navigation.navigate('Overrides', { date: exception.day.date })}
            />
          ))}
        </RowCard>
      )}
      <MissingYearNotice dates={[today, ...ahead]} />
    </>
  );
}
