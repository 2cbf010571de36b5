import { View } from 'react-native';

import { useWords } from 'context/LanguageContext';
import { MAX_SEGMENTS } from 'engine/schedule/checkDay';
import {
  addSegment,
  changeSegment,
  mayStartNextDay,
  removeSegment,
} from 'engine/schedule/dayDraft';

import { Button } from '../buttons/Button';
import { Footnote } from '../layout/Footnote';
import { SegmentCard } from './SegmentCard';

/** Edits a day draft, be it a weekday's, a rotation day's or a date's. `children` join its button. */
export function SegmentsEditor({ draft, onChange, problem, children }) {
  const { t } = useWords();
  const isFull = draft.length >= MAX_SEGMENTS;
  return (
    <>
      {draft.map((segment, index) => (
        <SegmentCard
          key={segment.id}
          segment={segment}
          name={t('day.segment', { number: index + 1 })}
          offersNextDay={mayStartNextDay(draft, index)}
          isInvalid={problem?.culprits?.some(({ id }) => id === segment.id)}
          onChange={(change) => onChange(changeSegment(draft, segment.id, change))}
          onDelete={() => onChange(removeSegment(draft, segment.id))}
        />
      ))}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="soft"
          icon="add"
          label={t('day.addSegment')}
          className="max-w-full grow"
          disabled={isFull}
          onPress={() => onChange(addSegment(draft))}
        />
        {children}
      </View>
      {isFull && <Footnote>{t('day.full')}</Footnote>}
    </>
  );
}

/** Shown for a `noLength` problem. Marks that segment as a 24-hour shift, then calls `onAccept`. */
export function FullDayOffer({ draft, onChange, problem, onAccept }) {
  const { t } = useWords();
  if (problem?.code !== 'noLength') return null;

  function acceptOffer() {
    onChange(changeSegment(draft, problem.culprits[0].id, { isFullDay: true }));
    onAccept();
  }

  return (
    <Button
      variant="link"
      label={t('day.makeFullDay')}
      className="max-w-full"
      onPress={acceptOffer}
    />
  );
}
