import { setCalculator } from 'context/changes';
import { useStored } from 'context/StoreContext';
import { parseHundredths } from 'engine/input/numbers';
import { CALCULATOR_INPUTS, grossFor, payslipFor, savingsFrom } from 'engine/tools/tax';

import { useNumberField } from './useField';
import { useQuickSave } from './useQuickSave';

/** A field that stores itself whenever its text is valid. */
function useInput(name, untilEdited = CALCULATOR_INPUTS[name].initial) {
  const rules = CALCULATOR_INPUTS[name];
  const save = useQuickSave();
  const stored = useStored((state) => state.calculator[name]);
  const field = useNumberField(stored ?? untilEdited, rules, { isCheckedAtOnce: true });

  function setText(text) {
    field.setText(text);
    const { value, error } = parseHundredths(text, rules);
    if (!error) save(setCalculator({ [name]: value }));
  }

  return { ...field, name, setText };
}

/** The fields' values by name, or null while one is invalid. */
const valuesOf = (fields) =>
  fields.every((field) => field.isValid)
    ? Object.fromEntries(fields.map((field) => [field.name, field.value]))
    : null;

/** For each direction, its fields and results. A result is null while an input to it is invalid. */
export function useCalculator() {
  const salaryFen = useStored(({ pay }) => (pay?.mode === 'monthly' ? pay.amountFen : undefined));
  const gross = useInput('grossFen', salaryFen);
  const targetNet = useInput('targetNetFen', salaryFen);
  const deductionFields = [
    useInput('insuranceBasisPoints'),
    useInput('deductionFen'),
    useInput('thresholdFen'),
  ];
  const spendingFields = [useInput('rentFen'), useInput('foodFen'), useInput('otherFen')];

  const deductions = valuesOf(deductionFields);
  const spending = valuesOf(spendingFields);

  function direction(lead, toGrossFen) {
    const payslip =
      lead.isValid && deductions ? payslipFor(toGrossFen(lead.value), deductions) : null;
    const savingsFen = payslip && spending && savingsFrom(payslip.netFen, spending);
    return { payFields: [lead, ...deductionFields], spendingFields, payslip, savingsFen };
  }

  return {
    toNet: direction(gross, (grossFen) => grossFen),
    toGross: direction(targetNet, (netFen) => grossFor(netFen, deductions)),
  };
}
