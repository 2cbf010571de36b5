import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** Speaks a message when it appears. `role="alert"` does that only in a browser. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function Notice({ title, message, tone = 'lunch', children }) {
  const isError = tone === 'error';
  useAnnouncement(isError && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={isError ? 'alert' : undefined}
      className={`flex-row gap-2 rounded-button p-3 bg-${tone}Tint`}
    >
      <Icon name={isError ? 'alert-circle' : 'information-circle'} size={18} tone={tone} />
      <View className="flex-1 items-start">
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" tone={tone}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
