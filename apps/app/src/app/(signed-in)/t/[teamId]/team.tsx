export { MembersScreen as default } from '@/features/teams/MembersScreen';
