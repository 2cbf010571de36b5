import { View } from 'react-native';

import {
  Button,
  Coin,
  HeroScreen,
  PayFields,
  ProblemNotice,
  PublicHolidaysRow,
  RatesCard,
  Row,
  RowCard,
  Text,
} from 'components';
import { useCalendar, useOnboarding, usePreview, usePublicHolidays, useWords } from 'hooks';

export function OnboardingScreen({ navigation }) {
  const { t, labels } = useWords();
  const { plan } = useCalendar();
  const { draft, problem, finish, skip } = useOnboarding();
  const { phase } = usePreview({ ...plan, pay: draft.pay });
  const publicHolidays = usePublicHolidays();

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <Button label={t('onboarding.finish')} onPress={finish} testID="onboarding-finish" />
    </>
  );

  return (
    <HeroScreen header={<Welcome />} footer={footer}>
      <PayFields draft={draft} />
      <RatesCard phase={phase} />
      <RowCard>
        <Row
          icon="time-outline"
          title={labels.pattern(plan)}
          subtitle={labels.usualHours(plan)}
          accessory={
            <Text variant="strong" tone="primary">
              {t('common.edit')}
            </Text>
          }
          onPress={() => navigation.navigate('Schedule')}
        />
        <PublicHolidaysRow {...publicHolidays} />
      </RowCard>
      <Button variant="link" label={t('onboarding.skip')} onPress={skip} />
    </HeroScreen>
  );
}

function Welcome() {
  const { t } = useWords();
  return (
    <View className="gap-2 px-2 pb-2 pt-3">
      <View className="flex-row items-center gap-3 pb-2">
        <Coin size={48} />
        <Text variant="title" tone="white">
          {t('common.appName')}
        </Text>
      </View>
      <Text variant="hero" tone="white" role="heading" maxFontSizeMultiplier={1.4}>
        {t('onboarding.headline')}
      </Text>
      <Text tone="white">{t('onboarding.promise')}</Text>
    </View>
  );
}
