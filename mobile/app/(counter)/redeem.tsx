export { RedeemScreen as default } from '@/components/cards/CardActionScreen';
