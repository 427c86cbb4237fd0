export { LiveOrdersScreen as default } from '@/components/orders/LiveOrdersScreen';
