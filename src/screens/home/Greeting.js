import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { IconButton, Text } from 'components';
import { isPublicDayOff } from 'engine/schedule/lookup';
import { wallClockAt } from 'engine/time/zones';
import { useCalendar, useTick, useWords } from 'hooks';

// Every zone's hours begin on a quarter hour.
const QUARTER_HOUR = 900;

export function Greeting({ phase }) {
  const { t, labels } = useWords();
  const navigation = useNavigation();
  const { plan, zone } = useCalendar();
  const { time } = wallClockAt(
    useTick((now) => now - (now % QUARTER_HOUR)),
    zone,
  );

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" tone="white">
          {labels.date(phase.date, 'long')}
        </Text>
        <Text variant="title" tone="white" role="heading">
          {isPublicDayOff(phase.day)
            ? labels.reason(phase.day, plan)
            : t(`home.greetings.${partOfDay(time, phase)}`)}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        tone="white"
        className="bg-glass"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
        testID="open-settings"
      />
    </View>
  );
}

function partOfDay(time, { isUnderWay, date, day }) {
  const isNight = time >= '22:00' || time < '05:00';
  if (isUnderWay && (isNight || day.date !== date)) return 'nightShift';
  if (time < '05:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}
