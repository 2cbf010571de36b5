import { useWords } from 'context/LanguageContext';
import { LAST_PUBLIC_YEAR } from 'engine/schedule/publicCalendar';

import { SwitchRow } from '../inputs/Switch';

export function PublicHolidaysRow({ isOn, onChange }) {
  const { t } = useWords();
  return (
    <SwitchRow
      icon="flag-outline"
      tone="error"
      title={t('holidays.title')}
      subtitle={t(isOn ? 'holidays.on' : 'holidays.off', { year: LAST_PUBLIC_YEAR })}
      isOn={isOn}
      onChange={onChange}
    />
  );
}
