export { GoalScreen as default } from '@/features/goals/GoalScreen';
