import { Icon } from '../text/Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone, className = '', ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}
