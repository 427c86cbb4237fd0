export { DisputeDetailScreen as default } from '@/components/disputes/DisputeDetailScreen';
