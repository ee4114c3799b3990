export { CollectionsScreen as default } from '@/features/classics/collections-screen';
