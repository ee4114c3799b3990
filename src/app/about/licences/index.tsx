export { LicenceListScreen as default } from '@/features/settings/licence-list-screen';
