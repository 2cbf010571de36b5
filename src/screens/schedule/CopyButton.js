import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Button, Chip, Sheet } from 'components';
import { useWords } from 'hooks';

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

/** Chooses the other days of the pattern that will take this day's hours. */
export function CopyButton({ day: { kind, days, position }, copyTo, onChange }) {
  const { t, labels } = useWords();
  const [isOpen, setOpen] = useState(false);
  const [ticked, setTicked] = useState([]);
  const title = t(`day.copy.${kind}`);
  const others = [...days.keys()].filter((other) => other !== position);

  function open() {
    const suggested = kind === 'week' ? MONDAY_TO_FRIDAY : [];
    setTicked(copyTo.length > 0 ? copyTo : suggested);
    setOpen(true);
  }

  function finish() {
    onChange(others.filter((other) => ticked.includes(other)));
    setOpen(false);
  }

  const toggle = (other) =>
    setTicked(
      ticked.includes(other) ? ticked.filter((each) => each !== other) : [...ticked, other],
    );

  return (
    <>
      <Button
        variant="soft"
        icon="copy-outline"
        label={title}
        className="max-w-full grow"
        onPress={open}
      />
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setOpen(false)}
        footer={<Button label={t('day.confirmCopy')} onPress={finish} />}
      >
        <ScrollView contentContainerClassName="flex-row flex-wrap gap-2 px-4">
          {others.map((other) => (
            <Chip
              key={other}
              role="checkbox"
              label={labels.patternDay({ kind, position: other })}
              isChosen={ticked.includes(other)}
              onPress={() => toggle(other)}
            />
          ))}
        </ScrollView>
      </Sheet>
    </>
  );
}
