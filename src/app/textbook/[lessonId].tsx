export { LessonScreen as default } from '@/features/textbook/lesson-screen';
