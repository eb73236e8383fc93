import * as z from 'zod';
import { day, decimal, id, instant, line, optionalText, rowFields } from '../core/fields';

export const goalDetails = z.object({
  title: line('Title', 120),
  description: optionalText('Description', 10_000),
  ownerId: id,
  startDate: day,
  endDate: day,
});

export const goalSchema = z.object({
  ...rowFields,
  ...goalDetails.shape,
  state: z.enum(['active', 'achieved', 'archived']).meta({ title: 'GoalState' }),
  /** The progress at the moment the goal stopped being active. */
  frozenProgress: z.number().nullable(),
  needsReview: z.boolean(),
  createdAt: instant,
});

export type Goal = z.output<typeof goalSchema>;

export const ENDS_BEFORE_START = "The end date can't be before the start date";

export const endsAfterStart = (goal: Pick<Goal, 'startDate' | 'endDate'>): boolean =>
  goal.endDate >= goal.startDate;

export const objectiveDetails = z.object({
  title: line('Title', 120),
  startValue: decimal('Start'),
  targetValue: decimal('Target'),
  unit: optionalText('Unit', 20),
  ownerId: id,
});

export const objectiveSchema = z.object({
  ...rowFields,
  ...objectiveDetails.shape,
  goalId: id,
  currentValue: decimal('Value'),
  /** When the check-in that gave the current value was made. */
  checkedInAt: instant.nullable(),
  position: z.int(),
  needsReview: z.boolean(),
});

export type Objective = z.output<typeof objectiveSchema>;

export const checkInSchema = z.object({
  ...rowFields,
  goalId: id,
  objectiveId: id,
  value: decimal('Value'),
  note: optionalText('Note', 2000),
  authorId: id,
  madeAt: instant,
});

export type CheckIn = z.output<typeof checkInSchema>;
