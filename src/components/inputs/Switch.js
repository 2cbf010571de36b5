import { View } from 'react-native';

import { Touchable } from '../buttons/Touchable';
import { Row } from '../cards/Row';
import { Text } from '../text/Text';

// Only a picture: the label and the knob together are the control, so the target is large.
function Knob({ isOn }) {
  return (
    <View
      className={`h-7 w-12 justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-primary' : 'items-start bg-switchOff'}`}
    >
      <View className="h-[22px] w-[22px] rounded-full bg-white" />
    </View>
  );
}

const switchProps = (isOn, onChange) => ({
  role: 'switch',
  'aria-checked': isOn,
  onPress: () => onChange(!isOn),
});

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return <Row {...rowProps} {...switchProps(isOn, onChange)} accessory={<Knob isOn={isOn} />} />;
}

export function Switch({ label, isOn, onChange }) {
  return (
    <Touchable {...switchProps(isOn, onChange)} className="flex-row items-center gap-2">
      <Text variant="caption">{label}</Text>
      <Knob isOn={isOn} />
    </Touchable>
  );
}
