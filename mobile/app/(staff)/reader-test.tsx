export { ReaderTestScreen as default } from '@/components/settings/ReaderTestScreen';
