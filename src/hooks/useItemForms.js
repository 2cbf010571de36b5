import { parseName, parseSymbol } from 'engine/input/names';
import { EQUIVALENT_NAME, EQUIVALENT_PRICE } from 'engine/tools/equivalents';
import { FIGURE_INCOME, FIGURE_LABEL } from 'engine/tools/figures';

import { useField, useNumberField } from './useField';
import { useItemEditor } from './useList';

export function useEquivalentForm(item) {
  const name = useField(item?.name ?? '', (text) => parseName(text, EQUIVALENT_NAME));
  const price = useNumberField(item?.priceFen, EQUIVALENT_PRICE);
  const icon = useField(item?.icon ?? '☕', parseSymbol);

  const values = { name: name.value, priceFen: price.value, icon: icon.value };
  const actions = useItemEditor('equivalents', { item, fields: [name, price, icon], values });
  return { name, price, icon, ...actions };
}

export function useFigureForm(item) {
  const label = useField(item?.label ?? '', (text) => parseName(text, FIGURE_LABEL));
  const income = useNumberField(item?.annualIncomeFen, FIGURE_INCOME);

  // A changed income is no longer the published estimate.
  const estimateYear = item && income.value === item.annualIncomeFen ? item.estimateYear : null;
  const values = { label: label.value, annualIncomeFen: income.value, estimateYear };
  return { label, income, ...useItemEditor('figures', { item, fields: [label, income], values }) };
}
