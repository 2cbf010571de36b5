import { useNavigation } from '@react-navigation/native';

import { Button, Divider, LongList, Money, Private, Row, Sheet } from 'components';
import { earnedAt } from 'engine/pay/earnings';
import { countText } from 'engine/tools/equivalents';
import { useList, useWords } from 'hooks';

import { NoEquivalents, PriceEach } from './parts';

export function EquivalentsSheet({ day, isOpen, onClose }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { items } = useList('equivalents');
  const earned = (now) => earnedAt(day, now);

  function edit() {
    onClose();
    navigation.navigate('EquivalentsEditor');
  }

  const renderRow = (item) => (
    <Row
      emoji={item.icon}
      title={item.name}
      value={<Private variant="title" text={(now) => countText(earned(now), item)} />}
      testID="equivalent"
    >
      <PriceEach item={item} />
    </Row>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      lead={
        <Money
          variant="caption"
          kind="earned"
          amount={earned}
          phrase={(amount) => t('equivalents.buys', { amount })}
        />
      }
      title={t('equivalents.title')}
      action={<Button variant="link" label={t('common.edit')} onPress={edit} />}
    >
      <LongList
        tabIndex={0}
        items={items}
        renderRow={renderRow}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoEquivalents}
      />
    </Sheet>
  );
}
