import { useState } from 'react';

import {
  Button,
  ExceptionRow,
  MissingYearNotice,
  MonthCalendar,
  Placard,
  PublicHolidaysRow,
  RowCard,
  Screen,
  SectionTitle,
} from 'components';
import { datesInMonth, monthOf } from 'engine/time/dates';
import { exceptionsOn } from 'engine/work/exceptions';
import { useCalendar, usePhase, usePublicHolidays, useWords } from 'hooks';

export function OverridesScreen({ navigation, route }) {
  const { t, labels } = useWords();
  const calendar = useCalendar();
  const publicHolidays = usePublicHolidays();
  const today = usePhase().date;
  const [month, setMonth] = useState(monthOf(route.params?.date ?? today));

  const dates = datesInMonth(month);
  const exceptions = exceptionsOn(calendar, dates);
  const edit = (date) => navigation.navigate('OverrideEditor', { date });
  const add = () =>
    navigation.navigate('OverrideEditor', {
      date: dates.includes(today) ? today : dates[0],
      type: 'holiday',
      picksDate: true,
    });

  return (
    <Screen
      title={t('overrides.title')}
      action={<Button variant="link" label={t('common.add')} onPress={add} />}
    >
      <MonthCalendar month={month} onChangeMonth={setMonth} markedDate={today} onPressDate={edit} />

      <MissingYearNotice dates={dates} />
      <RowCard>
        <PublicHolidaysRow {...publicHolidays} />
      </RowCard>
      <SectionTitle>{labels.month(month)}</SectionTitle>
      <RowCard>
        {exceptions.map((exception) => (
          <ExceptionRow
            key={exception.day.date}
            exception={exception}
            onPress={() => edit(exception.day.date)}
          />
        ))}
        {exceptions.length === 0 && (
          <Placard icon="calendar-outline" {...t('overrides.empty', { returnObjects: true })} />
        )}
      </RowCard>
    </Screen>
  );
}
