import { Card, Text, Touchable } from 'components';
import { useWords } from 'hooks';

const EMOJI = [
  ...'☕🧋🍵🥤🍺🍰',
  ...'🥡🍜🍲🥟🍔🍕',
  ...'🍣🍉🚇🚕⛽🚄',
  ...'🎬🎮🎤📚💐🐱',
  ...'👟👕💄📱🏠🎁',
];

export function EmojiGrid({ chosen, onChoose }) {
  const { t } = useWords();
  return (
    <Card
      role="radiogroup"
      aria-label={t('equivalents.suggestions')}
      className="flex-row flex-wrap p-2"
    >
      {EMOJI.map((emoji) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-checked={emoji === chosen}
          aria-label={emoji}
          className={`h-13 w-[16.66%] items-center justify-center rounded-input border-2 ${emoji === chosen ? 'border-primary bg-primaryTint' : 'border-card bg-card'}`}
          onPress={() => onChoose(emoji)}
        >
          <Text variant="figure" allowFontScaling={false} style={{ fontSize: 26 }}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
