export { CollectionScreen as default } from '@/features/classics/collection-screen';
