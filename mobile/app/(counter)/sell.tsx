export { SellScreen as default } from '@/components/cards/CardActionScreen';
