export { AlphanumericScreen as default } from '@/features/alphanumeric/alphanumeric-screen';
