import { BasisChoice, Notice, PublicHolidaysRow, RowCard, SectionTitle, Stepper } from 'components';
import { ROTATION_LENGTH } from 'engine/schedule/pattern';
import { useWords } from 'hooks';

import { PatternDays } from './PatternDays';
import { RotationLineUp } from './RotationLineUp';
import { RotationPresets } from './RotationPresets';

export function RotationSetUp({ form }) {
  const { t } = useWords();
  const { draft, plan } = form;
  return (
    <>
      <SectionTitle>{t('rotation.startFrom')}</SectionTitle>
      <RotationPresets draft={draft} week={plan.week} onChoose={form.startFrom} />
      {form.turnsHolidaysOff && <Notice message={t('rotation.holidaysOff')} />}
      {draft.isStarted && (
        <>
          <SectionTitle>{t('rotation.lineUp')}</SectionTitle>
          <RotationLineUp draft={draft} plan={plan} />
          <SectionTitle>{t('rotation.cycle')}</SectionTitle>
          <Stepper field={draft.length} label={t('rotation.length')} {...ROTATION_LENGTH} />
          {draft.days && <PatternDays kind="rotation" days={draft.days} />}
          <RowCard>
            <PublicHolidaysRow {...form.holidays} />
          </RowCard>
          {draft.rotation && plan.pay?.mode !== 'hourly' && (
            <BasisChoice plan={plan} onChange={form.setBasis} />
          )}
        </>
      )}
    </>
  );
}
