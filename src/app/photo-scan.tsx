export { PhotoScanScreen as default } from '@/features/photo-scan/photo-scan-screen';
