export { MyListScreen as default } from '@/features/list/MyListScreen';
