import { useCalendar } from 'context/CalendarContext';
import { useWords } from 'context/LanguageContext';
import { hasPublicData } from 'engine/schedule/publicCalendar';
import { partsOf } from 'engine/time/dates';

import { Notice } from '../cards/Notice';

/** Says so when public holidays are on and one of `dates` lies in a year that has no data. */
export function MissingYearNotice({ dates }) {
  const { t } = useWords();
  const { plan } = useCalendar();
  const year = dates.map((date) => partsOf(date).year).find((each) => !hasPublicData(each));
  return plan.publicHolidays && year && <Notice message={t('holidays.missingYear', { year })} />;
}
