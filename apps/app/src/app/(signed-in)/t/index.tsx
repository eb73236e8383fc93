export { StartScreen as default } from '@/features/teams/StartScreen';
