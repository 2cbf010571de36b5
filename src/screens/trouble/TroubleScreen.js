import { ScrollView } from 'react-native';

import { Button, Frame, PAGE, Placard } from 'components';
import { useReset, useWords } from 'hooks';

const LOOKS = {
  failed: { icon: 'warning-outline', tone: 'error' },
  tooNew: { icon: 'arrow-up-circle-outline', tone: 'primary' },
  crashed: { icon: 'bandage-outline', tone: 'lunch' },
};

/** Stands in for the whole app when its data cannot be opened or a screen cannot be drawn. */
export function TroubleScreen({ trouble, onRetry }) {
  const { t } = useWords();
  const reset = useReset();

  const footer = (
    <>
      <Button label={t('common.tryAgain')} onPress={() => onRetry()} />
      {trouble !== 'tooNew' && (
        <Button variant="danger" label={t('trouble.reset')} onPress={reset} />
      )}
    </>
  );

  return (
    <Frame footer={footer}>
      <ScrollView contentContainerClassName={`${PAGE} grow justify-center`}>
        <Placard {...LOOKS[trouble]} {...t(`trouble.${trouble}`, { returnObjects: true })} />
      </ScrollView>
    </Frame>
  );
}
