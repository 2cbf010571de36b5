import { useState } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { removeOverride } from 'context/changes';
import { useWords } from 'context/LanguageContext';
import { useAppStore } from 'context/StoreContext';
import { checkOverride, overrideDraftFor } from 'engine/schedule/overrideDraft';
import { withOverride } from 'engine/schedule/plan';
import { resolveDay } from 'engine/work/day';

import { useEditor } from './useEditor';
import { usePlanSave } from './usePlanSave';

export function useOverrideForm({ date, type }) {
  const { t } = useWords();
  const { commit } = useAppStore();
  const { plan, zone, dayOn } = useCalendar();
  const { saveOverride } = usePlanSave();
  const [initial] = useState(() => overrideDraftFor(plan, date, type));
  const [draft, setDraft] = useState(initial);

  const { override, problem } = checkOverride(draft);
  const editor = useEditor({
    draft,
    isEdited: JSON.stringify(draft) !== JSON.stringify(initial),
    save: async () => problem ?? saveOverride(override),
  });
  const edited = override && { ...plan, overrides: withOverride(plan.overrides, override) };

  return {
    draft,
    change: (changes) => setDraft({ ...draft, ...changes }),
    isOverridden: plan.overrides.has(draft.date),
    before: dayOn(draft.date),
    after: edited && resolveDay(edited, draft.date, zone),
    editor,
    remove: () =>
      editor.finish(() => commit(removeOverride(draft.date)), { message: t('common.deleted') }),
  };
}
