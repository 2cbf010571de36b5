import { Text } from '../text/Text';

export function Footnote({ children }) {
  return (
    <Text variant="caption" className="px-2 text-center">
      {children}
    </Text>
  );
}
