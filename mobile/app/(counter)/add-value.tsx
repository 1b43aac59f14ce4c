export { AddValueScreen as default } from '@/components/cards/CardActionScreen';
