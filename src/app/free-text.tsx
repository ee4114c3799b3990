export { FreeTextScreen as default } from '@/features/free-text/free-text-screen';
