export { PieceScreen as default } from '@/features/classics/piece-screen';
