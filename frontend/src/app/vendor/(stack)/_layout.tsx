export { VendorStack as default } from '@/components/shell/VendorStack';
