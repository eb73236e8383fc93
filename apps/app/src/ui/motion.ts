import { AccessibilityInfo } from 'react-native';

let isMotionReduced = true;

AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);

function setMotionReduced(isReduced: boolean) {
  isMotionReduced = isReduced;
}

/** How long a movement takes, in milliseconds. */
export const motionDuration = (): number => (isMotionReduced ? 0 : 180);
