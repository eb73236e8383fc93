import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

export function FieldError({ id, message }: { id?: string; message: string }) {
  // The role is enough on the web, but phones do not speak it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Text id={id} role="alert" variant="small" tone="bad">
      {message}
    </Text>
  );
}
