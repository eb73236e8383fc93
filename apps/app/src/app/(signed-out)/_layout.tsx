export { SignedOutLayout as default } from '@/features/accounts/gates';
