import { Text } from '../text/Text';
import { Touchable } from './Touchable';

export function Chip({ label, isChosen, role = 'radio', widthClass = 'min-w-11', ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      className={`${widthClass} max-w-full grow items-center justify-center rounded-input px-2 py-1 ${isChosen ? 'bg-primary' : 'bg-offTint'}`}
      {...props}
    >
      <Text variant="label" tone={isChosen ? 'onPrimary' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}
