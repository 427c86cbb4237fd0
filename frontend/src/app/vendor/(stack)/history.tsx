export { OrderHistoryScreen as default } from '@/components/reports/OrderHistoryScreen';
