export { StrokeOrderScreen as default } from '@/features/stroke-order/stroke-order-screen';
