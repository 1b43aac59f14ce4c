export { StoreDayScreen as default } from '@/components/shift/StoreDayScreen';
