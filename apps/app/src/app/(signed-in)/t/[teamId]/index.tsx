export { ToToday as default } from '@/features/today/ToToday';
