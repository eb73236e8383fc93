import { wholePercent } from '@teamgoals/domain';

export const clampPercent = (percent: number): number => Math.min(100, Math.max(0, percent || 0));

export const progressRoleProps = (label: string, percent: number) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': wholePercent(percent),
  }) as const;
