import { Text } from '../text/Text';

export function SectionTitle({ children }) {
  return (
    <Text
      variant="small"
      tone="muted"
      role="heading"
      className="px-0.5 pt-2 uppercase tracking-[0.6px]"
    >
      {children}
    </Text>
  );
}
