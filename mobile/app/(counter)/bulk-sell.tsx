export { BulkSellScreen as default } from '@/components/bulk/BulkSellScreen';
