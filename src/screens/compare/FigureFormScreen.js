import { Button, Card, Field, FormScreen, MoneyField } from 'components';
import { useFigureForm, useWords } from 'hooks';

import { IncomeASecond } from './FigureCard';

export function FigureFormScreen({ route }) {
  const { t } = useWords();
  const { item } = route.params;
  const { label, income, editor, remove } = useFigureForm(item);
  return (
    <FormScreen title={t(item ? 'figures.itemTitle' : 'figures.addTitle')} editor={editor}>
      <Field field={label} label={t('figures.label')} autoCapitalize="words" />
      <MoneyField field={income} label={t('figures.income')} />
      <Card>
        <IncomeASecond
          figure={{ annualIncomeFen: income.value ?? 0 }}
          variant="strong"
          className="text-center"
        />
      </Card>
      {item && <Button variant="danger" label={t('common.delete')} onPress={remove} />}
    </FormScreen>
  );
}
