export { TransactionScreen as default } from '@/components/history/TransactionScreen';
