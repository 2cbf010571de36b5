import { useState } from 'react';
import { View } from 'react-native';

import { useWords } from 'context/LanguageContext';
import { useServices } from 'context/ServicesContext';

import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Sheet } from '../modals/Sheet';
import { Text } from '../text/Text';

/** An 'HH:mm' that opens the device's time picker. `children` sit at its end. */
export function TimeField({ label, time, onChange, isInvalid, children }) {
  const { t } = useWords();
  const { Picker, isDialog } = useServices().timePicker;
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  function pickAndClose(picked) {
    close();
    onChange(picked);
  }

  return (
    <View
      className={`min-w-24 grow flex-row items-center rounded-input border ${isInvalid ? 'border-error' : 'border-line'}`}
    >
      <Touchable
        aria-label={`${label} ${time}`}
        className="grow justify-center pl-3"
        onPress={() => setOpen(true)}
      >
        <Text variant="heading" tabular>
          {time}
        </Text>
      </Touchable>
      <View className="w-11 items-center">{children}</View>
      {isDialog ? (
        isOpen && <Picker time={time} onPick={pickAndClose} onDismiss={close} />
      ) : (
        <Sheet
          title={label}
          isOpen={isOpen}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <View className="items-center">
            <Picker time={time} onPick={onChange} />
          </View>
        </Sheet>
      )}
    </View>
  );
}
