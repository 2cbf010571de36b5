import { useState } from 'react';

import { MonthCalendar, SectionTitle } from 'components';
import { monthOf } from 'engine/time/dates';
import { useWords } from 'hooks';

export function DateChoice({ date, onChange }) {
  const { labels } = useWords();
  const [month, setMonth] = useState(monthOf(date));
  return (
    <>
      <MonthCalendar
        month={month}
        onChangeMonth={setMonth}
        markedDate={date}
        onPressDate={onChange}
      />
      <SectionTitle>{labels.date(date, 'full')}</SectionTitle>
    </>
  );
}
