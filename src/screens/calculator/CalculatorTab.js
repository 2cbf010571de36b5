import { View } from 'react-native';

import { Footnote, MoneyField, Page, SectionTitle } from 'components';
import { CALCULATOR_INPUTS } from 'engine/tools/tax';
import { useWords } from 'hooks';
import { useIsLargeText } from 'theme';

import { PayslipCard } from './PayslipCard';
import { SavingsCard } from './SavingsCard';

const TEST_IDS = {
  toNet: {
    grossFen: 'calc-gross',
    insuranceBasisPoints: 'calc-insurance',
    deductionFen: 'calc-deduction',
    taxFen: 'calc-tax',
    result: 'calc-net',
    savings: 'calc-savings',
  },
  toGross: { targetNetFen: 'calc-target', result: 'calc-needed' },
};
const AS_PERCENT = { prefix: null, suffix: '%' };

export function CalculatorTab({ direction, payFields, spendingFields, payslip, savingsFen }) {
  const { t } = useWords();
  const testIDs = TEST_IDS[direction];
  return (
    <Page>
      <PayslipCard direction={direction} payslip={payslip} testIDs={testIDs} />
      <FieldGrid fields={payFields} widthClass="w-[44%] min-w-[8rem]" testIDs={testIDs} />
      <SectionTitle>{t('calculator.spending')}</SectionTitle>
      <FieldGrid fields={spendingFields} widthClass="w-[28%] min-w-[5.5rem]" testIDs={testIDs} />
      <SavingsCard savingsFen={savingsFen} netFen={payslip?.netFen} testID={testIDs.savings} />
      <Footnote>{t('calculator.footnote')}</Footnote>
    </Page>
  );
}

function FieldGrid({ fields, widthClass, testIDs }) {
  const { t } = useWords();
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      {fields.map((field) => (
        <MoneyField
          key={field.name}
          field={field}
          label={t(`calculator.fields.${field.name}`)}
          placeholder="0"
          className={`grow ${isLargeText ? 'w-full' : widthClass}`}
          testID={testIDs[field.name]}
          {...(CALCULATOR_INPUTS[field.name].isPercent && AS_PERCENT)}
        />
      ))}
    </View>
  );
}
