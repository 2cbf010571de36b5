import { useWords } from 'context/LanguageContext';
import { categoryOf } from 'engine/schedule/lookup';

import { Row } from '../cards/Row';
import { Text } from '../text/Text';
import { DAY_LOOKS } from './dayLooks';

/** A holiday, a make-up day or a date with its own hours, as `exceptionsOn` gives it. */
export function ExceptionRow({ exception, onPress }) {
  const { labels } = useWords();
  const { title, subtitle, warning } = labels.exception(exception);
  return (
    <Row
      {...DAY_LOOKS[categoryOf(exception.day)]}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    >
      {warning && (
        <Text variant="label" tone="error">
          {warning}
        </Text>
      )}
    </Row>
  );
}
