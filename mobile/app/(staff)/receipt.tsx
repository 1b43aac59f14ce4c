export { ReceiptScreen as default } from '@/components/receipt/ReceiptScreen';
