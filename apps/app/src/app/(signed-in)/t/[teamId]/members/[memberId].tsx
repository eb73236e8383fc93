export { MemberScreen as default } from '@/features/teams/MemberScreen';
