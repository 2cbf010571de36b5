import { Text } from '../text/Text';
import { Touchable } from './Touchable';

/** The default `widthClass` limits a row to three chips, so five or six wrap evenly. */
export function Chip({ label, isChosen, role = 'radio', widthClass = 'min-w-[24%]', ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      className={`${widthClass} max-w-full grow items-center justify-center rounded-input px-1.5 py-1 ${isChosen ? 'bg-primary' : 'bg-offTint'}`}
      {...props}
    >
      <Text variant="label" tone={isChosen ? 'onPrimary' : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}
