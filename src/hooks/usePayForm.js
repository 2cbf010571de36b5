import { useState } from 'react';

import { useCalendar } from 'context/CalendarContext';
import { setPay, setSchedule, together } from 'context/changes';
import { useAppStore, useStored } from 'context/StoreContext';
import { PAY_RANGES } from 'engine/pay/rates';
import { withBasis } from 'engine/schedule/plan';

import { useEditor } from './useEditor';
import { useNumberField } from './useField';

/** The pay being typed. `pay` is null until it is valid. */
export function usePayDraft() {
  const stored = useStored((state) => state.pay);
  const initialMode = stored?.mode ?? 'monthly';
  const [mode, setMode] = useState(initialMode);
  const amount = useNumberField(stored?.amountFen, PAY_RANGES[mode]);
  const pay = amount.isValid ? { mode, amountFen: amount.value } : null;
  return { mode, setMode, amount, pay, isModeEdited: mode !== initialMode };
}

export function usePayForm() {
  const { commit } = useAppStore();
  const schedule = useStored((state) => state.schedule);
  const { plan } = useCalendar();
  const draft = usePayDraft();
  const [basis, setBasis] = useState(plan.basis);

  const editor = useEditor({
    fields: [draft.amount],
    isEdited: draft.isModeEdited || basis !== plan.basis,
    save: () => commit(together([setPay(draft.pay), setSchedule(withBasis(schedule, basis))])),
  });
  return { draft, editor, setBasis, plan: { ...plan, pay: draft.pay, basis } };
}
