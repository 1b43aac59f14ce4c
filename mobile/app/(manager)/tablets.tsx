export { TabletsScreen as default } from '@/components/tablets/TabletsScreen';
