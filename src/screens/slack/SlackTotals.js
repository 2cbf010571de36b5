import { Card, Money, Stat, Stats } from 'components';
import { fromFen } from 'engine/pay/money';
import { totalOf } from 'engine/pay/slack';
import { useTick, useWords } from 'hooks';

export function SlackTotals({ totals, running }) {
  return (
    <Card>
      <Stats>
        {Object.entries(totals).map(([period, stored]) => (
          <Total key={period} period={period} stored={stored} running={running} />
        ))}
      </Stats>
    </Card>
  );
}

function Total({ period, stored, running }) {
  const { t, labels } = useWords();
  const isInPeriod = ({ workDate }) => stored.first <= workDate && workDate <= stored.last;
  const totalAt = (now) => totalOf([stored, ...(running?.sharesAt(now).filter(isInPeriod) ?? [])]);
  const duration = useTick((now) => labels.duration(totalAt(now).paidSeconds));

  return (
    <Stat label={t(`slack.${period}`, { duration })}>
      <Money
        variant="strong"
        amount={(now) => fromFen(totalAt(now).earnedFen)}
        testID={`slack-${period}`}
      />
    </Stat>
  );
}
