export { UnitScreen as default } from '@/features/textbook/unit-screen';
