import { View } from 'react-native';

import { Chip, SectionTitle } from 'components';
import { draftOf } from 'engine/schedule/dayDraft';
import { haveSameHours } from 'engine/schedule/segments';
import { WEEKDAYS_FROM_MONDAY } from 'engine/time/dates';
import { useCalendar, useWords } from 'hooks';
import { joinWithDots } from 'locales/labels/marks';

/** Fills a date's hours from a weekday, or from a day of the rotation. */
export function HoursChoice({ draft, onChange }) {
  const { t, labels } = useWords();
  const { week, rotation } = useCalendar().plan;
  const choices = rotation
    ? cycleChoices(rotation, draft, labels)
    : weekChoices(week, draft, labels);

  return (
    <>
      <SectionTitle>{t('overrides.hoursOf')}</SectionTitle>
      <View
        role="radiogroup"
        aria-label={t('overrides.hoursOf')}
        className="flex-row flex-wrap gap-1.5"
      >
        {choices.map(({ segments, useWeekday = null, ...chipProps }) => (
          <Chip
            key={chipProps.label}
            widthClass="min-w-11"
            {...chipProps}
            onPress={() => onChange({ useWeekday, hours: draftOf(segments) })}
          />
        ))}
      </View>
    </>
  );
}

const weekChoices = (week, draft, labels) =>
  WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    label: labels.weekday(weekday, 'short'),
    segments: week[weekday],
    useWeekday: weekday,
    isChosen: draft.useWeekday === weekday,
  }));

/** One choice for each different set of hours, since a cycle may repeat the same ones 80 times. */
const cycleChoices = ({ days }, draft, labels) =>
  days.flatMap((segments, position) => {
    const isFirstOfItsKind = days.findIndex((day) => haveSameHours(day, segments)) === position;
    if (segments.length === 0 || !isFirstOfItsKind) return [];

    const label = joinWithDots(
      labels.patternDay({ kind: 'rotation', position }),
      labels.hours(segments),
    );
    return [{ label, segments, isChosen: haveSameHours(segments, draft.hours) }];
  });
