export { DeskRoute as default } from '@/components/shell/DeskRoute';
