import { useTick } from 'context/TickContext';
import { emsOf } from 'theme/fonts';

import { FitToWidth } from './FitToWidth';
import { Text } from './Text';
import { Ticking } from './Ticking';

/** A headline number, `text(now)`, that shrinks to fit and never wraps. */
export function BigFigure({ text, maxSize = 40, ...textProps }) {
  const ems = useTick((now) => emsOf(text(now)));
  return (
    <FitToWidth ems={ems} maxSize={maxSize}>
      {(type) => (
        <Text variant="figure" tabular allowFontScaling={false} style={type} {...textProps}>
          <Ticking text={text} />
        </Text>
      )}
    </FitToWidth>
  );
}
