import { Button, Card, Footnote, ListScreen, Placard } from 'components';
import { useCalendar, useList, usePaySinceOpening, usePhase, useWords } from 'hooks';

import { FigureCard } from './FigureCard';
import { YouCard } from './YouCard';

export function CompareScreen() {
  const { t } = useWords();
  const figures = useList('figures');
  const phase = usePhase();
  const sinceOpening = usePaySinceOpening();
  const perSecond = useCalendar().plan.pay && phase.rateDay?.rates.perSecond;

  const below =
    figures.items.length > 0 ? (
      <Footnote>{t('figures.footnote')}</Footnote>
    ) : (
      <Card>
        <Placard icon="podium-outline" {...t('figures.empty', { returnObjects: true })} />
      </Card>
    );

  return (
    <ListScreen
      title={t('figures.title')}
      action={<Button variant="link" label={t('common.add')} onPress={figures.add} />}
      above={<YouCard phase={phase} perSecond={perSecond} sinceOpening={sinceOpening} />}
      below={below}
      items={figures.items}
      renderRow={(figure) => (
        <FigureCard
          figure={figure}
          perSecond={perSecond}
          secondsAt={sinceOpening.secondsAt}
          onPress={() => figures.edit(figure)}
          onDelete={() => figures.remove(figure)}
        />
      )}
    />
  );
}
