import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from 'theme/palette';

import { Text } from '../text/Text';

export function Card({ title, accessory, className = 'gap-3 p-4', children, ...props }) {
  return (
    <View className={`rounded-card bg-card ${className}`} style={CARD_SHADOW} {...props}>
      {title && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" role="heading" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

export const Divider = () => <View className="mx-4 h-px bg-line" />;

/** A card of rows with lines between them. */
export function RowCard({ children, ...props }) {
  return (
    <Card className="py-0.5" {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
