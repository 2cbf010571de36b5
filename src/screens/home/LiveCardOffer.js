import { View } from 'react-native';

import { Button, Card, Row } from 'components';
import { useLiveCardOffer, useWords } from 'hooks';

export function LiveCardOffer() {
  const { t } = useWords();
  const { isVisible, acceptOffer, declineOffer } = useLiveCardOffer();
  if (!isVisible) return null;

  return (
    <Card className="pb-4 pt-1">
      <Row
        icon="phone-portrait-outline"
        title={t('liveCard.offer.title')}
        subtitle={t('liveCard.offer.message')}
      />
      <View className="flex-row gap-2 px-4">
        <Button
          variant="plain"
          className="flex-1"
          label={t('liveCard.offer.decline')}
          onPress={declineOffer}
        />
        <Button className="flex-1" label={t('liveCard.offer.accept')} onPress={acceptOffer} />
      </View>
    </Card>
  );
}
