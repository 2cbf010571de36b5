import { Card, Money, Private, SwipeRow, Text } from 'components';
import { wholePartOf } from 'engine/pay/money';
import { incomeOver, initialsOf, ratioText } from 'engine/tools/figures';
import { useWords } from 'hooks';

const TONES = ['primary', 'lunch', 'error', 'rest', 'working'];

export function FigureCard({ figure, perSecond, secondsAt, ...rowProps }) {
  const { t } = useWords();
  const counter = (
    <>
      <Money variant="strong" amount={(now) => incomeOver(secondsAt(now), figure)} />
      {perSecond && (
        <Private variant="small" tone="primary" text={`× ${ratioText(figure, perSecond)}`} />
      )}
    </>
  );

  return (
    <Card className="mb-2.5 overflow-hidden">
      <SwipeRow
        initials={initialsOf(figure.label)}
        tone={TONES[figure.id % TONES.length]}
        title={figure.label}
        value={counter}
        testID="figure"
        {...rowProps}
      >
        <IncomeASecond figure={figure} variant="caption" />
        {figure.estimateYear && (
          <Text variant="caption">{t('figures.estimate', { year: figure.estimateYear })}</Text>
        )}
      </SwipeRow>
    </Card>
  );
}

export function IncomeASecond({ figure, ...textProps }) {
  const { t } = useWords();
  const income = incomeOver(1, figure);
  const kind = wholePartOf(income) > 0 ? 'total' : 'rate';
  return (
    <Money
      {...textProps}
      amount={income}
      kind={kind}
      phrase={(amount) => t('figures.aSecond', { amount })}
    />
  );
}
