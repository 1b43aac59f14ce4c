export { ShiftScreen as default } from '@/components/shift/ShiftScreen';
