import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function DocumentTitle({ title }: { title: string }) {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Team Goals`;
    }, [title]),
  );

  return null;
}
