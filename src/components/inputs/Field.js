import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useWords } from 'context/LanguageContext';
import { useIsMasked } from 'context/StoreContext';
import { MASK } from 'engine/pay/moneyText';

import { useAnnouncement } from '../cards/Notice';
import { Text } from '../text/Text';

// Without a line height, which makes iOS draw a single-line input off centre.
const INPUT_TYPE = { strong: 'text-[0.9375rem]', title: 'text-[1.375rem]' };

/** A labelled input for a `useField`. When `isPrivate`, it is masked except while being edited. */
export function Field({
  field,
  label,
  prefix,
  suffix,
  beside,
  isLarge,
  isPrivate,
  className = '',
  ...inputProps
}) {
  const { t } = useWords();
  const isMasked = useIsMasked();
  const [isFocused, setFocused] = useState(false);

  const error = field.error && t(`invalid.${field.error.code}`, field.error);
  useAnnouncement(error);

  const isHidden = isPrivate && isMasked && !isFocused && field.text !== '';
  const restingBorder = isFocused ? 'border-primary' : 'border-line';
  const variant = isLarge ? 'title' : 'strong';
  const affix = (text) => (
    <Text aria-hidden variant={variant} tone="muted">
      {text}
    </Text>
  );

  return (
    <View className={`gap-1.5 ${className}`}>
      <Text aria-hidden variant="caption" className="px-0.5">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <View
          className={`flex-1 flex-row items-center gap-1 rounded-input border bg-card px-3 ${error ? 'border-error' : restingBorder}`}
        >
          {prefix && affix(prefix)}
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            className={`w-0 grow px-0 py-2 font-sans font-bold text-ink placeholder:text-muted web:outline-none ${INPUT_TYPE[variant]} ${isLarge ? 'min-h-14' : 'min-h-11'}`}
            value={isHidden ? MASK : field.text}
            onChangeText={field.setText}
            onFocus={() => setFocused(true)}
            onBlur={() => {
              setFocused(false);
              if (field.isEdited) field.check();
            }}
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            {...inputProps}
          />
          {suffix && affix(suffix)}
        </View>
        {beside}
      </View>
      {error && (
        <Text role="alert" variant="caption" tone="error" className="px-0.5">
          {error}
        </Text>
      )}
    </View>
  );
}

export const MoneyField = (props) => <Field prefix="¥" inputMode="decimal" isPrivate {...props} />;
