export { ReportScreen as default } from '@/components/shift/ReportScreen';
