import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useWords } from 'context/LanguageContext';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { PAGE } from './Frame';

export function TitleBar({ title, action }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <View className={`${PAGE} flex-row items-center gap-2 py-1.5`}>
      <View className="w-11">
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          className="-ml-2.5"
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text variant="heading" role="heading" className="min-w-0 flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11">{action}</View>
    </View>
  );
}
