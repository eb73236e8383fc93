import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { motionDuration } from './motion';

/** Styles for an Animated.View that fades in, and rises by `distance`, when it mounts. */
export function useEntrance(distance: number) {
  const [duration] = useState(motionDuration);
  const [progress] = useState(() => new Animated.Value(duration > 0 ? 0 : 1));

  useEffect(() => {
    if (duration === 0) return;

    const easing = Easing.out(Easing.cubic);
    Animated.timing(progress, {
      toValue: 1,
      duration,
      easing,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [duration, progress]);

  return {
    fade: { opacity: progress },
    rise: {
      transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }) }],
    },
  };
}
