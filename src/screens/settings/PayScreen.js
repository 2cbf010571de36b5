import { BasisChoice, FormScreen, PayFields, RatesCard } from 'components';
import { usePayForm, usePreview, useWords } from 'hooks';

export function PayScreen() {
  const { t } = useWords();
  const { draft, plan, setBasis, editor } = usePayForm();
  const { phase } = usePreview(plan);
  return (
    <FormScreen title={t('pay.title')} editor={editor}>
      <PayFields draft={draft} />
      <RatesCard phase={phase} />
      {draft.mode === 'monthly' && <BasisChoice plan={plan} onChange={setBasis} />}
    </FormScreen>
  );
}
