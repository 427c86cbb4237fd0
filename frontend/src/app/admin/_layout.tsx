export { AdminDrawer as default } from '@/components/shell/AdminDrawer';
