export { VendorsScreen as default } from '@/components/vendors/VendorsScreen';
