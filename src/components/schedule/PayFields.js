import { useWords } from 'context/LanguageContext';
import { PAY_RANGES } from 'engine/pay/rates';

import { MoneyField } from '../inputs/Field';
import { Segmented } from '../inputs/Segmented';

/** The inputs of a `usePayDraft`. */
export function PayFields({ draft: { mode, setMode, amount } }) {
  const { t } = useWords();
  return (
    <>
      <Segmented
        label={t('pay.mode')}
        values={Object.keys(PAY_RANGES)}
        labelOf={(value) => t(`pay.modes.${value}`)}
        value={mode}
        onChange={setMode}
      />
      <MoneyField field={amount} label={t(`pay.amounts.${mode}`)} isLarge testID="pay-amount" />
    </>
  );
}
