import { View } from 'react-native';

import { Badge, BigFigure, Button, Card, Footnote, Money, StateBadge } from 'components';
import { ZERO } from 'engine/pay/money';
import { toStopwatch } from 'engine/time/clockTimes';
import { useCalendar, usePhase, useSlackToggle, useWords } from 'hooks';

export function TimerCard({ running }) {
  const { t } = useWords();
  const { state } = usePhase();
  const toggle = useSlackToggle();
  const situation = useCalendar().plan.pay ? state : 'noPay';

  return (
    <Card className="gap-4 p-4 pt-5">
      <View className="items-center gap-1">
        {state === 'working' ? (
          <Badge icon="fish" tone="working" label={t('slack.onTheClock')} />
        ) : (
          <StateBadge state={state} />
        )}
        <BigFigure
          maxSize={58}
          className="text-center"
          text={(now) => toStopwatch(running?.secondsAt(now) ?? 0)}
          testID="slack-time"
        />
        <Money
          variant="title"
          tone="working"
          amount={running?.earnedAt ?? ZERO}
          testID="slack-earned"
        />
        <Footnote>
          {t(situation === 'working' ? 'slack.earned' : `slack.standstill.${situation}`)}
        </Footnote>
      </View>
      <Button
        icon={running ? 'stop' : 'play'}
        label={t(running ? 'slack.stop' : 'slack.start')}
        onPress={toggle}
      />
    </Card>
  );
}
