import { View } from 'react-native';

import { Divider, Money, SwipeRow } from 'components';
import { fromFen } from 'engine/pay/money';
import { wallClockAt } from 'engine/time/zones';
import { useCalendar, useConfirmDelete, usePhase, useWords } from 'hooks';
import { joinWithDots } from 'locales/labels/marks';

export function SlackEntryRow({ entry, isFirst, isLast, onDelete }) {
  const { t, labels } = useWords();
  const confirmDelete = useConfirmDelete();
  const title = labels.moment(wallClockAt(entry.startedAt, useCalendar().zone), usePhase().date);
  const [elapsed, paid] = [entry.endedAt - entry.startedAt, entry.paidSeconds].map(labels.duration);

  return (
    <View
      className={`overflow-hidden bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <Divider />}
      <SwipeRow
        icon="fish-outline"
        tone="working"
        title={title}
        subtitle={joinWithDots(elapsed, paid !== elapsed && t('time.paid', { duration: paid }))}
        value={<Money variant="strong" amount={fromFen(entry.earnedFen)} />}
        onPress={async () => (await confirmDelete(title)) && onDelete()}
        onDelete={onDelete}
        testID="slack-entry"
      />
    </View>
  );
}
