import { View } from 'react-native';

import { Card, Footnote, Icon, Money, Stats, Text } from 'components';
import { hasHours } from 'engine/work/day';
import { useCalendar, useWords } from 'hooks';
import { NO_RESULT } from 'locales/labels/marks';

/** A date `before` and `after` the edit. There is no `after` while its hours are invalid. */
export function OverrideEffect({ before, after }) {
  const { t } = useWords();
  const { pay } = useCalendar().plan;
  return (
    <Card>
      <Stats>
        <Side title={t('overrides.before')} day={before} showsPay={Boolean(pay)} tone="muted" />
        <View className="justify-center">
          <Icon name="arrow-forward" size={18} tone="muted" />
        </View>
        <Side
          title={t('overrides.after')}
          day={after}
          showsPay={Boolean(pay)}
          tone="primary"
          testID="override-after"
        />
      </Stats>
      {pay && after?.type !== 'holiday' && (
        <Footnote>{t(`overrides.effects.${pay.mode}`)}</Footnote>
      )}
    </Card>
  );
}

function Side({ title, day, showsPay, tone, testID }) {
  const { t, labels } = useWords();
  return (
    <View accessible className="min-w-24 max-w-full items-center" testID={testID}>
      <Text variant="caption">{title}</Text>
      {day ? (
        <>
          {showsPay && <Money variant="heading" tone={tone} amount={day.rates.daily} />}
          <Text variant="label" tone={tone}>
            {hasHours(day)
              ? t('time.paid', { duration: labels.duration(day.paidSeconds) })
              : t('states.rest')}
          </Text>
        </>
      ) : (
        <Text variant="heading" tone="muted">
          {NO_RESULT}
        </Text>
      )}
    </View>
  );
}
