export { StoreShiftsScreen as default } from '@/components/shift/StoreShiftsScreen';
