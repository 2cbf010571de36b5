import { Button, Card, ListScreen, Notice, Placard, SectionTitle } from 'components';
import { useRunningSlack, useSlackHistory, useWords } from 'hooks';

import { SlackEntryRow } from './SlackEntryRow';
import { SlackTotals } from './SlackTotals';
import { TimerCard } from './TimerCard';

// The timer and the totals fill most of the first viewport.
const INITIAL_ROW_COUNT = 4;

export function SlackScreen() {
  const { t } = useWords();
  const running = useRunningSlack();
  const { entries, totals, hasFailed, retry, loadMore, remove } = useSlackHistory();

  const above = (
    <>
      <TimerCard running={running} />
      {totals && <SlackTotals totals={totals} running={running} />}
      {hasFailed && (
        <Notice tone="error" message={t('slack.unreadable')}>
          <Button variant="link" label={t('common.tryAgain')} onPress={retry} />
        </Notice>
      )}
      {entries && <SectionTitle>{t('slack.history')}</SectionTitle>}
    </>
  );

  const below = entries?.length === 0 && (
    <Card>
      <Placard icon="fish-outline" tone="working" {...t('slack.empty', { returnObjects: true })} />
    </Card>
  );

  return (
    <ListScreen
      title={t('slack.title')}
      above={above}
      below={below}
      items={entries}
      initialNumToRender={INITIAL_ROW_COUNT}
      onEndReached={loadMore}
      renderRow={(entry, index) => (
        <SlackEntryRow
          entry={entry}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onDelete={() => remove(entry)}
        />
      )}
    />
  );
}
