import { Money, Placard } from 'components';
import { fromFen } from 'engine/pay/money';
import { useWords } from 'hooks';

export function PriceEach({ item }) {
  const { t } = useWords();
  const phrase = (amount) => t('equivalents.each', { amount });
  return <Money variant="caption" kind="price" amount={fromFen(item.priceFen)} phrase={phrase} />;
}

export function NoEquivalents() {
  const { t } = useWords();
  return <Placard icon="cafe-outline" {...t('equivalents.empty', { returnObjects: true })} />;
}
