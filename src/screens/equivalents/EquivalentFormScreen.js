import { View } from 'react-native';

import { Button, Field, FormScreen, MoneyField } from 'components';
import { useEquivalentForm, useWords } from 'hooks';

import { EmojiGrid } from './EmojiGrid';

export function EquivalentFormScreen({ route }) {
  const { t } = useWords();
  const { item } = route.params;
  const { name, price, icon, editor, remove } = useEquivalentForm(item);
  return (
    <FormScreen title={t(item ? 'equivalents.itemTitle' : 'equivalents.addTitle')} editor={editor}>
      <Field field={name} label={t('equivalents.name')} />
      <View className="flex-row gap-3">
        <MoneyField field={price} label={t('equivalents.price')} className="flex-1" />
        <Field field={icon} label={t('equivalents.icon')} className="w-24" selectTextOnFocus />
      </View>
      <EmojiGrid chosen={icon.value} onChoose={icon.setText} />
      {item && <Button variant="danger" label={t('common.delete')} onPress={remove} />}
    </FormScreen>
  );
}
