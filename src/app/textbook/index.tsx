export { TextbookScreen as default } from '@/features/textbook/textbook-screen';
