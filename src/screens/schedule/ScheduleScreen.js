import { FormScreen, Notice, PublicHolidaysRow, RowCard, Segmented } from 'components';
import { patternOf } from 'engine/schedule/pattern';
import { useScheduleForm, useWords } from 'hooks';

import { OverridesLink } from '../overrides/OverridesLink';
import { PatternDays } from './PatternDays';
import { RotationSetUp } from './RotationSetUp';

export function ScheduleScreen() {
  const { t } = useWords();
  const form = useScheduleForm();
  return (
    <FormScreen
      title={t('schedule.title')}
      editor={form.editor}
      canSave={form.canSave}
      saveLabel={t(`schedule.save.${form.kind}`)}
    >
      <Segmented
        label={t('schedule.title')}
        values={['week', 'rotation']}
        labelOf={(kind) => t(`schedule.kinds.${kind}`)}
        value={form.kind}
        onChange={form.setKind}
      />
      {form.kind === 'week' ? <Week form={form} /> : <RotationSetUp form={form} />}
    </FormScreen>
  );
}

function Week({ form: { plan, isInUse, holidays } }) {
  const { t } = useWords();
  return (
    <>
      {!isInUse && <Notice tone="rest" message={t('schedule.rotationKept')} />}
      <PatternDays kind="week" days={patternOf(plan).days} />
      <RowCard>{isInUse ? <OverridesLink /> : <PublicHolidaysRow {...holidays} />}</RowCard>
    </>
  );
}
