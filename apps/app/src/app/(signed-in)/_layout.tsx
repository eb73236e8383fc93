export { SignedInLayout as default } from '@/features/accounts/gates';
