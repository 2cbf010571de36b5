import { useWords } from 'context/LanguageContext';

import { Card } from '../cards/Card';
import { Stat, Stats } from '../cards/Stats';
import { Money } from '../text/Money';
import { Text } from '../text/Text';

const KINDS = { daily: 'total', hourly: 'total', perSecond: 'rate' };

/** A phase's pay by the day, hour and second. On an unpaid day it quotes the next paid one. */
export function RatesCard({ phase: { day, rateDay }, testIDs = {} }) {
  const { t, labels } = useWords();
  const quoted = rateDay ?? day;
  return (
    <Card className="gap-2 px-2 py-4">
      {quoted.date !== day.date && (
        <Text variant="caption" className="text-center">
          {t('pay.nextWorkDay', { date: labels.date(quoted.date) })}
        </Text>
      )}
      <Stats>
        {Object.entries(KINDS).map(([rate, kind]) => (
          <Stat key={rate} label={t(`pay.rates.${rate}`)}>
            <Money
              variant="strong"
              amount={quoted.rates[rate]}
              kind={kind}
              testID={testIDs[rate]}
            />
          </Stat>
        ))}
      </Stats>
    </Card>
  );
}
