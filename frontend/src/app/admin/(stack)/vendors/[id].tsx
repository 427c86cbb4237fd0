export { VendorReviewScreen as default } from '@/components/vendors/VendorReviewScreen';
