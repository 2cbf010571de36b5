import { View } from 'react-native';

import { Badge, BigFigure, Card, Money, Text } from 'components';
import { fromFen } from 'engine/pay/money';
import { useIsMasked, useWords } from 'hooks';
import { NO_RESULT } from 'locales/labels/marks';

const COLOURS = { netFen: 'bg-primary', insuranceFen: 'bg-sky', taxFen: 'bg-gold' };
const PARTS = Object.keys(COLOURS);
const RESULTS = { toNet: 'netFen', toGross: 'grossFen' };

export function PayslipCard({ direction, payslip, testIDs }) {
  const { t } = useWords();
  return (
    <Card className="gap-1 px-4 pb-4 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption">{t(`calculator.results.${direction}`)}</Text>
        <Badge tone="lunch" label={t('calculator.estimate')} />
      </View>
      {payslip ? (
        <Money isBig amount={fromFen(payslip[RESULTS[direction]])} testID={testIDs.result} />
      ) : (
        <BigFigure tone="muted" text={() => NO_RESULT} testID={testIDs.result} />
      )}
      <ShareBar payslip={payslip} />
      {PARTS.map((part) => (
        <View key={part} accessible className="flex-row flex-wrap items-center gap-x-2">
          <View className={`h-3 w-3 rounded-full ${COLOURS[part]}`} />
          <Text className="grow">{t(`calculator.parts.${part}`)}</Text>
          {payslip ? (
            <Money
              variant="strong"
              tabular
              amount={fromFen(payslip[part])}
              testID={testIDs[part]}
            />
          ) : (
            <Text tone="muted" testID={testIDs[part]}>
              {NO_RESULT}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

/** Where the pay goes. It is empty while masked, since the tax's share gives the pay away. */
function ShareBar({ payslip }) {
  const isMasked = useIsMasked();
  const drawn = payslip && !isMasked ? PARTS.filter((part) => payslip[part] > 0) : [];
  return (
    <View aria-hidden className="mb-2 h-3 flex-row gap-0.5" testID="share-bar">
      {drawn.map((part) => (
        <View
          key={part}
          className={`min-w-1 rounded-bar ${COLOURS[part]}`}
          style={{ flexGrow: payslip[part] }}
        />
      ))}
      {drawn.length === 0 && <View className="grow rounded-bar bg-line" />}
    </View>
  );
}
