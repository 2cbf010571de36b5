import { Money, Private, Row, RowCard, Text } from 'components';
import { fromFen } from 'engine/pay/money';
import { useIsMasked, useWords } from 'hooks';
import { NO_RESULT } from 'locales/labels/marks';

const LOOKS = {
  saving: { icon: 'trending-up', tone: 'working', sign: '' },
  overspent: { icon: 'trending-down', tone: 'error', sign: '−' },
  untold: { icon: 'wallet-outline', tone: 'off', sign: '' },
};

export function SavingsCard({ savingsFen, netFen, testID }) {
  const { t } = useWords();
  const isMasked = useIsMasked();
  const isKnown = savingsFen !== null;
  const outcome = savingsFen < 0 ? 'overspent' : 'saving';
  const { icon, tone, sign } = LOOKS[isKnown && !isMasked ? outcome : 'untold'];
  const percent = netFen > 0 ? Math.floor((100 * savingsFen) / netFen) : 0;

  const value = isKnown ? (
    <Money
      variant="heading"
      tone={tone}
      amount={fromFen(Math.abs(savingsFen))}
      phrase={(amount) => sign + amount}
      testID={testID}
    />
  ) : (
    <Text tone="muted">{NO_RESULT}</Text>
  );

  return (
    <RowCard>
      <Row icon={icon} tone={tone} title={t('calculator.savings')} value={value}>
        {isKnown && (
          <Private variant="caption" text={t(`calculator.outcomes.${outcome}`, { percent })} />
        )}
      </Row>
    </RowCard>
  );
}
