import type { TextbookLesson } from '@/content/lessons';
import type { VolumeKey } from '@/content/volume-sequence';

import { i18n } from './i18n';

const CHINESE_NUMERALS = '〇一二三四五六七八九十';

/** `value` is in the range 0..10. */
export function formatChineseNumeral(value: number): string {
  return CHINESE_NUMERALS.charAt(value);
}

export function formatGrade(grade: number): string {
  return i18n.t('textbook:grade.name', { grade, numeral: formatChineseNumeral(grade) });
}

export function formatSemester(semester: number): string {
  return i18n.t(semester === 1 ? 'textbook:semester.first' : 'textbook:semester.second');
}

export function formatVolume({ grade, semester }: VolumeKey): string {
  return i18n.t('textbook:volume', {
    grade: formatGrade(grade),
    semester: formatSemester(semester),
  });
}

export function formatUnit(unit: number): string {
  return i18n.t('textbook:unit.name', { unit, numeral: formatChineseNumeral(unit) });
}

/** Returns a name that is unique in the volume, where each kind has its own number sequence. */
export function formatLessonNumber({ kind, lessonNo, unit }: TextbookLesson): string {
  return kind === 'garden'
    ? i18n.t('textbook:lessonNumber.garden', { unit: formatUnit(unit) })
    : i18n.t(`textbook:lessonNumber.${kind}`, { lessonNo });
}
