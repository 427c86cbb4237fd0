export { EarningsScreen as default } from '@/components/reports/EarningsScreen';
