export { PracticeLogScreen as default } from '@/features/practice-log/practice-log-screen';
