export { OrdersBoardScreen as default } from '@/components/orders/OrdersBoardScreen';
