import { Card, DayGrid, Segmented, Stepper } from 'components';
import { workDaysOf } from 'engine/schedule/pattern';
import { datesFrom, daysSinceMonday } from 'engine/time/dates';
import { usePreview, useWords } from 'hooks';

export function RotationLineUp({ draft, plan }) {
  const { t, labels } = useWords();
  const { calendar } = usePreview(plan);
  const { today, rotation } = draft;
  return (
    <>
      {rotation?.days.length === 14 && <WhichWeek draft={draft} />}
      <Stepper
        field={draft.todayNumber}
        label={t('rotation.today', { date: labels.date(today) })}
        {...draft.todayRange}
      />
      {rotation && (
        <Card title={t('rotation.preview')}>
          <DayGrid days={datesFrom(today, 14).map(calendar.dayOn)} markedDate={today} />
        </Card>
      )}
    </>
  );
}

/** People on alternating weeks know whether this is the long week, not which day of 14 it is. */
function WhichWeek({ draft: { days, today, todayNumber } }) {
  const { t } = useWords();
  const counts = [days.slice(0, 7), days.slice(7)].map((week) => workDaysOf({ days: week }).length);
  const numbers = [1, 8].map((monday) => monday + daysSinceMonday(today));
  if (counts[0] === counts[1]) return null;

  return (
    <Segmented
      label={t('rotation.thisWeek')}
      values={numbers}
      labelOf={(number) => t('rotation.weekOf', { count: counts[numbers.indexOf(number)] })}
      value={todayNumber.value}
      onChange={(number) => todayNumber.setText(String(number))}
    />
  );
}
