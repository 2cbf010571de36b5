import { View } from 'react-native';

import { Chip, RadioRow, RowCard } from 'components';
import { patternOf, workDaysOf } from 'engine/schedule/pattern';
import { rotationPresets } from 'engine/schedule/presets';
import { haveSameHours } from 'engine/schedule/segments';
import { useFeedback, useWords } from 'hooks';

const ICONS = {
  alternatingWeeks: 'swap-horizontal-outline',
  dayNight: 'moon-outline',
  fourOnTwoOff: 'sunny-outline',
  roundTheClock: 'time-outline',
  blank: 'create-outline',
};

/** Rows to choose the first preset from, which shrink to chips once there are days to show. */
export function RotationPresets({ draft, week, onChoose }) {
  const { t } = useWords();
  const { confirm } = useFeedback();
  const presets = rotationPresets(workDaysOf(patternOf({ week }))[0]);
  const group = { role: 'radiogroup', 'aria-label': t('rotation.startFrom') };

  const isChosen = ({ days }) =>
    days.length === draft.days?.length &&
    days.every((day, index) => haveSameHours(day, draft.days[index]));

  async function choose(preset) {
    const losesEdits = draft.hasNewDays && !presets.some(isChosen);
    if (!losesEdits || (await confirm(t('rotation.replaceQuestion', { returnObjects: true }))))
      onChoose(preset);
  }

  if (draft.isStarted) {
    return (
      <View {...group} className="flex-row flex-wrap gap-2">
        {presets.map((preset) => (
          <Chip
            key={preset.name}
            label={t(`rotation.presets.${preset.name}.name`)}
            isChosen={isChosen(preset)}
            onPress={() => choose(preset)}
          />
        ))}
      </View>
    );
  }

  return (
    <RowCard {...group}>
      {presets.map((preset) => (
        <RadioRow
          key={preset.name}
          icon={ICONS[preset.name]}
          title={t(`rotation.presets.${preset.name}.name`)}
          subtitle={t(`rotation.presets.${preset.name}.hint`)}
          isChosen={false}
          onPress={() => choose(preset)}
        />
      ))}
    </RowCard>
  );
}
