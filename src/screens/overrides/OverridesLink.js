import { useNavigation } from '@react-navigation/native';

import { Row } from 'components';
import { useWords } from 'hooks';

export function OverridesLink() {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row
      icon="calendar-outline"
      tone="lunch"
      title={t('overrides.title')}
      subtitle={t('overrides.hint')}
      onPress={() => navigation.navigate('Overrides')}
    />
  );
}
