export { LoyaltyScreen as default } from '@/components/cards/CardActionScreen';
