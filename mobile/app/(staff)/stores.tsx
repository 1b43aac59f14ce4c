export { StoreSelectScreen as default } from '@/components/shift/StoreSelectScreen';
