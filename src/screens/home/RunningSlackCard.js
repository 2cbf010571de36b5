import { Money, Row, RowCard, Text, Ticking } from 'components';
import { toStopwatch } from 'engine/time/clockTimes';
import { useRunningSlack, useWords } from 'hooks';

export function RunningSlackCard({ onPress }) {
  const { t } = useWords();
  const running = useRunningSlack();
  if (!running) return null;

  const title = (
    <Text variant="strong" tabular>
      <Ticking
        text={(now) => t('home.slackingFor', { time: toStopwatch(running.secondsAt(now)) })}
      />
    </Text>
  );
  return (
    <RowCard>
      <Row icon="fish-outline" tone="working" title={title} onPress={onPress}>
        <Money
          variant="caption"
          amount={running.earnedAt}
          phrase={(amount) => t('home.soFar', { amount })}
        />
      </Row>
    </RowCard>
  );
}
