import { View } from 'react-native';
import { EmptyState } from './EmptyState';

export function ErrorState({ message, onRetry }: { message: string; onRetry?: () => void }) {
  return (
    <View role="alert">
      <EmptyState
        icon="alert"
        tone="bad"
        text={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
