import { useState } from 'react';
import { ScrollView } from 'react-native';

import { MonthCalendar, Row, RowCard, Sheet } from 'components';
import { monthOf } from 'engine/time/dates';
import { useWords } from 'hooks';

export function DateChoice({ date, onChange }) {
  const { t, labels } = useWords();
  const [isOpen, setOpen] = useState(false);
  const [month, setMonth] = useState(monthOf(date));

  function pick(picked) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <RowCard>
        <Row
          icon="calendar-outline"
          tone="lunch"
          title={labels.date(date, 'full')}
          subtitle={t('overrides.chooseDate')}
          onPress={() => setOpen(true)}
        />
      </RowCard>
      <Sheet title={t('overrides.chooseDate')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <ScrollView>
          <MonthCalendar
            month={month}
            onChangeMonth={setMonth}
            markedDate={date}
            onPressDate={pick}
          />
        </ScrollView>
      </Sheet>
    </>
  );
}
