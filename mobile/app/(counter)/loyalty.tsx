export { CounterScreen as default } from '@/components/counter/CounterScreen';
