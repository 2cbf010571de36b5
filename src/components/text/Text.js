import { Text as NativeText } from 'react-native';

const VARIANTS = {
  hero: 'text-hero font-extrabold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  strong: 'text-body font-bold',
  body: 'text-body font-medium',
  label: 'text-caption font-bold',
  caption: 'text-caption font-medium',
  small: 'text-small font-bold',
  // Sized by its `style`.
  figure: 'font-extrabold',
};

// A style, because NativeWind drops the `tabular-nums` class on phones.
const TABULAR = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'muted' : 'ink',
  tabular = false,
  className = '',
  style,
  ...props
}) {
  return (
    <NativeText
      className={`font-sans ${VARIANTS[variant]} text-${tone} ${className}`}
      style={tabular ? { ...TABULAR, ...style } : style}
      {...props}
    />
  );
}
