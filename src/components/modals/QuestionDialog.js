import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useFeedback } from 'context/FeedbackContext';
import { useWords } from 'context/LanguageContext';

import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { Overlay } from './Overlay';

const CENTRED = { alignItems: 'center', justifyContent: 'center', padding: 24 };

/** Shows what `useFeedback().confirm` asks. */
export function QuestionDialog() {
  const { t } = useWords();
  const question = useStore(useFeedback().store, (state) => state.question);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), answer } = question;
  return (
    <Overlay isOpen label={title} onClose={() => answer(false)} style={CENTRED}>
      <View className="w-full max-w-dialog shrink rounded-sheet bg-card">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text tone="muted" className="pb-3">
            {message}
          </Text>
          <Button variant="danger" label={confirmLabel} onPress={() => answer(true)} />
          <Button variant="plain" label={cancelLabel} onPress={() => answer(false)} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
