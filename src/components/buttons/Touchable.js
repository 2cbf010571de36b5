import { Pressable } from 'react-native';

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', className = '', disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`min-h-11 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
