import { Touchable } from '../buttons/Touchable';
import { Card } from '../cards/Card';
import { Text } from '../text/Text';

/** One of a few `values`, side by side. */
export function Segmented({ label, values, labelOf, value: chosen, onChange }) {
  return (
    <Card role="radiogroup" aria-label={label} className="flex-row p-1">
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          className={`flex-1 justify-center rounded-button px-2 py-1 ${value === chosen ? 'bg-primary' : 'bg-card'}`}
          onPress={() => onChange(value)}
        >
          <Text
            variant="strong"
            tone={value === chosen ? 'onPrimary' : 'ink'}
            className="text-center"
          >
            {labelOf(value)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
