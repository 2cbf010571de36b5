import { useNavigation } from '@react-navigation/native';

import { Button, Icon, Money, Row, RowCard, Screen, SectionTitle, SwitchRow } from 'components';
import { paidSecondsOf, patternOf } from 'engine/schedule/pattern';
import { fromFen } from 'engine/pay/money';
import { useCalendar, useLiveCard, useReset, useSetting, useWords } from 'hooks';
import { joinWithDots } from 'locales/labels/marks';

import { OverridesLink } from '../overrides/OverridesLink';

export function SettingsScreen() {
  const { t } = useWords();
  const reset = useReset();
  return (
    <Screen title={t('settings.title')}>
      <SectionTitle>{t('settings.work')}</SectionTitle>
      <WorkRows />
      <SectionTitle>{t('settings.privacy')}</SectionTitle>
      <PrivacyRows />
      <SectionTitle>{t('settings.feel')}</SectionTitle>
      <RowCard>
        <SettingRow name="haptics" icon="pulse-outline" tone="lunch" />
        <SettingRow name="animations" icon="sparkles-outline" tone="lunch" />
      </RowCard>
      <Button variant="danger" label={t('settings.reset')} onPress={reset} />
    </Screen>
  );
}

function WorkRows() {
  const { t, labels } = useWords();
  const navigation = useNavigation();
  const { plan } = useCalendar();
  const { pay } = plan;
  return (
    <RowCard>
      <Row
        icon="wallet-outline"
        tone="working"
        title={t('pay.title')}
        subtitle={!pay && t('pay.notSet')}
        onPress={() => navigation.navigate('Pay')}
      >
        {pay && (
          <Money
            variant="caption"
            kind="price"
            amount={fromFen(pay.amountFen)}
            phrase={(amount) => t(`pay.summary.${pay.mode}`, { amount })}
          />
        )}
      </Row>
      <Row
        icon="time-outline"
        title={t('schedule.title')}
        subtitle={joinWithDots(
          labels.pattern(plan),
          labels.duration(paidSecondsOf(patternOf(plan))),
        )}
        onPress={() => navigation.navigate('Schedule')}
      />
      <OverridesLink />
    </RowCard>
  );
}

function PrivacyRows() {
  const { t } = useWords();
  const { isEnabled, isBlocked, blockedMessage, enableCard, disableCard, openSettings } =
    useLiveCard();
  const hideOnBackground = useSetting('hideLiveOnBackground');
  return (
    <RowCard>
      <SettingRow name="privacyDefault" icon="eye-off-outline" tone="rest" />
      {isBlocked ? (
        <Row
          role="link"
          icon="notifications-off-outline"
          tone="lunch"
          title={blockedMessage}
          subtitle={t('liveCard.blockedHint')}
          accessory={<Icon name="open-outline" size={18} tone="primary" />}
          onPress={openSettings}
        />
      ) : (
        <SwitchRow
          icon="phone-portrait-outline"
          tone="rest"
          title={t('liveCard.title')}
          subtitle={t('liveCard.description')}
          isOn={isEnabled}
          onChange={isEnabled ? disableCard : enableCard}
        />
      )}
      {!isBlocked && (
        <SwitchRow
          icon="exit-outline"
          tone="rest"
          title={t('liveCard.hideOnBackground')}
          subtitle={t('liveCard.hideOnBackgroundHint')}
          {...hideOnBackground}
        />
      )}
    </RowCard>
  );
}

function SettingRow({ name, ...rowProps }) {
  const { t } = useWords();
  return <SwitchRow title={t(`settings.${name}`)} {...useSetting(name)} {...rowProps} />;
}
