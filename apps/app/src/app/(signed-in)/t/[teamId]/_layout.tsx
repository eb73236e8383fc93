export { TeamLayout as default } from '@/features/shell/TeamLayout';
