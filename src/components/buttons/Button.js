import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const BLOCK = 'min-h-13 rounded-button px-3 py-2';

const VARIANTS = {
  primary: { box: `${BLOCK} bg-primary`, tone: 'onPrimary' },
  soft: { box: `${BLOCK} bg-primaryTint`, tone: 'primary' },
  plain: { box: `${BLOCK} bg-offTint`, tone: 'ink' },
  danger: { box: `${BLOCK} bg-errorTint`, tone: 'error' },
  link: { box: 'min-w-11', tone: 'primary' },
};

export function Button({ label, icon, variant = 'primary', className = '', ...props }) {
  const { box, tone } = VARIANTS[variant];
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-1.5 ${box} ${className}`}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
