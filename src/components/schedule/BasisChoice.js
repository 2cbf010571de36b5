import { useWords } from 'context/LanguageContext';
import { dailySalary, paidDaysOf } from 'engine/pay/rates';

import { RowCard } from '../cards/Card';
import { RadioRow } from '../inputs/RadioRow';
import { SectionTitle } from '../layout/SectionTitle';
import { Money } from '../text/Money';

const BASES = ['standard', 'schedule'];

/** How a monthly salary is spread over days, with the daily figure that each way gives. */
export function BasisChoice({ plan, onChange }) {
  const { t } = useWords();
  return (
    <>
      <SectionTitle>{t('pay.basis.title')}</SectionTitle>
      <RowCard role="radiogroup" aria-label={t('pay.basis.title')}>
        {BASES.map((basis) => (
          <BasisRow
            key={basis}
            plan={{ ...plan, basis }}
            isChosen={basis === plan.basis}
            onPress={() => onChange(basis)}
          />
        ))}
      </RowCard>
    </>
  );
}

function BasisRow({ plan, ...radioProps }) {
  const { t } = useWords();
  const { days, months } = paidDaysOf(plan);
  return (
    <RadioRow
      {...radioProps}
      title={t(`pay.basis.${plan.basis}`)}
      subtitle={t('pay.basis.days', { days: days / months })}
    >
      {plan.pay && (
        <Money
          variant="label"
          tone="primary"
          amount={dailySalary(plan)}
          phrase={(amount) => t('pay.aDay', { amount })}
        />
      )}
    </RadioRow>
  );
}
