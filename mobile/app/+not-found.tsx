export { LandingRedirect as default } from '@/components/shell/LandingRedirect';
