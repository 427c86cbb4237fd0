export { VendorDrawer as default } from '@/components/shell/VendorDrawer';
