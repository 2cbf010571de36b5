import { View } from 'react-native';

import { FitToWidth, Text, Ticking, Touchable, useMoneyText } from 'components';
import { earnedAt } from 'engine/pay/earnings';
import { useTick, useWords } from 'hooks';
import { emsOf } from 'theme/fonts';

const SMALL_PART = 0.5;

/** '¥1,250.50' gives its `sign`, `whole` yuan and `fraction`. */
function partsOf(text) {
  const [, sign, whole, fraction] = text.match(/^(¥ ?)([^.]*)(.*)$/);
  return { sign, whole, fraction };
}

export function EarnedToday({ phase, onPress }) {
  const { t } = useWords();
  const toText = useMoneyText();
  const textAt = (now) => toText(earnedAt(phase.day, now), 'earned');
  // A screen reader speaks a focused label whenever it changes, so this one changes by the minute.
  const minute = useTick((now) => now - (now % 60));

  return (
    <Touchable
      aria-label={t('home.spokenAmount', { amount: textAt(minute) })}
      accessibilityHint={t('home.spokenHint')}
      onPress={onPress}
    >
      <View aria-hidden>
        <Text variant="caption" className="text-center">
          {t('home.earnedToday')}
        </Text>
        <Amount partsAt={(now) => partsOf(textAt(now))} />
      </View>
    </Touchable>
  );
}

function Amount({ partsAt }) {
  // With its decimals blanked, the figure changes only on a whole yuan.
  const { sign, whole, fraction } = partsOf(
    useTick((now) => {
      const parts = partsAt(now);
      return parts.sign + parts.whole + parts.fraction.replace(/\d/g, '0');
    }),
  );

  return (
    <FitToWidth ems={emsOf(whole) + SMALL_PART * emsOf(sign + fraction)} maxSize={58}>
      {(type) => {
        const small = {
          variant: 'figure',
          tone: 'muted',
          tabular: true,
          style: { fontSize: type.fontSize * SMALL_PART },
        };
        return (
          <Text
            variant="figure"
            tabular
            allowFontScaling={false}
            className="text-center"
            style={type}
            testID="earned-today"
          >
            <Text {...small}>{sign}</Text>
            {whole}
            <Text {...small}>
              <Ticking text={(now) => partsAt(now).fraction} />
            </Text>
          </Text>
        );
      }}
    </FitToWidth>
  );
}
