import { Button, FormScreen, FullDayOffer, Notice, Segmented, SegmentsEditor } from 'components';
import { useOverrideForm, useWords } from 'hooks';

import { DateChoice } from './DateChoice';
import { HoursChoice } from './HoursChoice';
import { OverrideEffect } from './OverrideEffect';

export function OverrideEditorScreen({ route: { params } }) {
  const { t, labels } = useWords();
  const { draft, change, isOverridden, before, after, editor, remove } = useOverrideForm(params);
  const { picksDate } = params;
  const editing = {
    draft: draft.hours,
    onChange: (hours) => change({ hours, useWeekday: null }),
    problem: editor.problem,
  };

  return (
    <FormScreen
      title={picksDate ? t('overrides.addTitle') : labels.date(draft.date, 'long')}
      editor={editor}
      remedy={<FullDayOffer {...editing} onAccept={editor.scheduleSubmit} />}
    >
      {picksDate && <DateChoice date={draft.date} onChange={(date) => change({ date })} />}
      {picksDate && isOverridden && <Notice message={t('overrides.replaces')} />}
      <Segmented
        label={t('overrides.type')}
        values={['holiday', 'workday']}
        labelOf={(type) => t(`overrides.types.${type}`)}
        value={draft.type}
        onChange={(type) => change({ type })}
      />
      <OverrideEffect before={before} after={after} />
      {draft.type === 'workday' && (
        <>
          <HoursChoice draft={draft} onChange={change} />
          <SegmentsEditor {...editing} />
        </>
      )}
      {!picksDate && isOverridden && (
        <Button variant="danger" label={t('overrides.delete')} onPress={remove} />
      )}
    </FormScreen>
  );
}
