import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton, Row, StateBadge } from 'components';
import { useCalendar, usePrivacyToggle, useWords } from 'hooks';

import { Countdowns } from './Countdowns';
import { DroppingCoin } from './DroppingCoin';
import { EarnedToday } from './EarnedToday';
import { LastShiftLine, StatusLine } from './StatusLine';

export function AmountCard({ phase, isInView, onPressAmount }) {
  const { t } = useWords();
  const { plan } = useCalendar();
  const privacyToggle = usePrivacyToggle();

  return (
    <View className="gap-2 rounded-amount bg-frost px-4 pb-4 pt-2">
      <View className="-mb-1 -mr-2 flex-row items-center justify-between">
        <StateBadge state={phase.state} testID="work-state" />
        <IconButton {...privacyToggle} tone="muted" testID="privacy-toggle" />
      </View>
      {plan.pay ? (
        <View className="pb-2">
          <EarnedToday phase={phase} onPress={onPressAmount} />
          <StatusLine phase={phase} />
          {phase.lastShift && <LastShiftLine day={phase.lastShift} />}
          {isInView && <DroppingCoin />}
        </View>
      ) : (
        <SetUpLink
          to="Pay"
          icon="wallet-outline"
          title={t('home.setPay')}
          subtitle={t('home.setPayHint')}
        />
      )}
      {phase.countdownTo === null ? (
        <SetUpLink
          to="Schedule"
          icon="time-outline"
          title={t('home.noWorkAhead')}
          subtitle={t('home.openSchedule')}
        />
      ) : (
        <Countdowns phase={phase} />
      )}
    </View>
  );
}

function SetUpLink({ to, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <View className="my-1 rounded-card border border-line bg-card">
      <Row {...rowProps} onPress={() => navigation.navigate(to)} />
    </View>
  );
}
