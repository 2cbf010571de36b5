import { FormScreen, FullDayOffer, Notice, SegmentsEditor } from 'components';
import { useDayForm, useWords } from 'hooks';

import { CopyButton } from './CopyButton';
import { DaySummary } from './DaySummary';

export function DayEditorScreen({ route: { params: day } }) {
  const { t, labels } = useWords();
  const { draft, setDraft, copyTo, setCopyTo, editor } = useDayForm(day);
  const editing = { draft, onChange: setDraft, problem: editor.problem };
  const copyNames = copyTo.map((position) => labels.patternDay({ ...day, position }, 'short'));

  return (
    <FormScreen
      title={labels.patternDay(day)}
      editor={editor}
      saveLabel={t(day.kind === 'week' ? 'common.save' : 'common.done')}
      remedy={<FullDayOffer {...editing} onAccept={editor.scheduleSubmit} />}
    >
      <DaySummary day={day} draft={draft} />
      <SegmentsEditor {...editing}>
        <CopyButton day={day} copyTo={copyTo} onChange={setCopyTo} />
      </SegmentsEditor>
      {copyTo.length > 0 && (
        <Notice
          tone="rest"
          message={t('day.willCopy', { days: copyNames.join(t('common.comma')) })}
        />
      )}
    </FormScreen>
  );
}
