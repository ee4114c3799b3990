export { TraceScreen as default } from '@/features/stroke-order/trace-screen';
