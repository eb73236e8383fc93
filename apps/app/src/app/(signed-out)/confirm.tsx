export { ConfirmScreen as default } from '@/features/accounts/ConfirmScreen';
