import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextbookLesson } from '@/content/lessons';
import { splitSyllables } from '@/pinyin/syllables';
import { createLayout } from '@/sheet/controls/layout-changes';
import type { PinyinContent } from '@/sheet/sheet-content';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor, type NewSheet } from '@/stores/use-open-editor';
import { Card } from '@/ui/card';
import { LinkRow } from '@/ui/link-row';
import { Text } from '@/ui/text';

import { LessonThumbnail } from './lesson-thumbnail';

/** Opens a sheet of the initials or finals that the title of a pinyin `lesson` lists. */
export function PinyinSheetCard({ lesson }: { lesson: TextbookLesson }): ReactElement {
  const { t } = useTranslation('textbook');
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const content: PinyinContent = { kind: 'pinyin', syllables: splitSyllables(lesson.title) };
  const sheet: NewSheet = {
    title: lesson.title,
    sourceType: 'pinyin',
    sourceRef: null,
    content,
    layout: createLayout(content, defaultLayout),
  };
  return (
    <Card>
      <LinkRow
        label={t('lesson.pinyin.title')}
        onPress={() => openEditor(sheet)}
        leading={<LessonThumbnail lessonId={lesson.id} sheet={sheet} />}
      >
        <Text isBold>{t('lesson.pinyin.title')}</Text>
        <Text size="caption" tone="textMuted">
          {t('lesson.pinyin.detail')}
        </Text>
      </LinkRow>
    </Card>
  );
}
