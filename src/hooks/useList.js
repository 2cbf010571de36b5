import { useNavigation } from '@react-navigation/native';

import { removeItem, setItems, setOrder } from 'context/changes';
import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';
import { useAppStore, useStored } from 'context/StoreContext';
import { MAX_EQUIVALENTS } from 'engine/tools/equivalents';
import { MAX_FIGURES } from 'engine/tools/figures';

import { useConfirmDelete } from './useConfirmDelete';
import { useEditor } from './useEditor';
import { useQuickSave } from './useQuickSave';

const LISTS = {
  equivalents: { max: MAX_EQUIVALENTS, formRoute: 'EquivalentForm', nameOf: (item) => item.name },
  figures: { max: MAX_FIGURES, formRoute: 'FigureForm', nameOf: (item) => item.label },
};

/** The items of 'equivalents' or 'figures', and what can be done to them from a list. */
export function useList(list) {
  const { max, formRoute, nameOf } = LISTS[list];
  const { t } = useWords();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const confirmDelete = useConfirmDelete();
  const save = useQuickSave();
  const items = useStored((state) => state[list]);

  return {
    items,
    add() {
      if (items.length < max) navigation.navigate(formRoute, {});
      else showToast({ kind: 'failed', message: t('problems.listFull', { max }) });
    },
    edit: (item) => navigation.navigate(formRoute, { item }),
    async remove(item) {
      if (await confirmDelete(nameOf(item))) await save(removeItem(list, item.id));
    },
    reorder: (ordered) =>
      save(
        setOrder(
          list,
          ordered.map((item) => item.id),
        ),
      ),
  };
}

/** Saves `values` as `item`, or as a new item when there is none. */
export function useItemEditor(list, { item, fields, values }) {
  const { t } = useWords();
  const { commit } = useAppStore();
  const confirmDelete = useConfirmDelete();
  const editor = useEditor({
    fields,
    save: () => commit(setItems(list, [{ ...item, ...values }])),
  });

  async function remove() {
    if (!(await confirmDelete(LISTS[list].nameOf(item)))) return;
    await editor.finish(() => commit(removeItem(list, item.id)), { message: t('common.deleted') });
  }

  return { editor, remove };
}
