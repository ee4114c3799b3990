export { PenControlScreen as default } from '@/features/pen-control/pen-control-screen';
