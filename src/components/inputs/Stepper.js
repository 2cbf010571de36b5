import { View } from 'react-native';

import { useWords } from 'context/LanguageContext';

import { IconButton } from '../buttons/IconButton';
import { Field } from './Field';

/** A whole number from `min` to `max` that can be typed or stepped. */
export function Stepper({ field, label, min, max }) {
  const { t } = useWords();

  const stepButton = (step, icon, name) => {
    const next = field.value === undefined ? min : field.value + step;
    return (
      <IconButton
        icon={icon}
        label={t(name, { label })}
        tone="primary"
        className="bg-primaryTint"
        disabled={next < min || next > max}
        onPress={() => field.setText(String(next))}
      />
    );
  };

  return (
    <Field
      field={field}
      label={label}
      inputMode="numeric"
      beside={
        <View className="flex-row gap-2">
          {stepButton(-1, 'remove', 'common.decrease')}
          {stepButton(1, 'add', 'common.increase')}
        </View>
      }
    />
  );
}
