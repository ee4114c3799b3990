import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextBar } from '@/components/next-bar';
import { PinyinText } from '@/components/pinyin-text';
import { PracticeStrip } from '@/components/practice-strip';
import { ScriptText } from '@/components/script-text';
import { createLessonSheet } from '@/content/lesson-sheet';
import type { TextbookLesson } from '@/content/lessons';
import { formatLessonNumber, formatVolume } from '@/i18n/format-textbook';
import { usePagination } from '@/queries/use-pagination';
import { useDefaultLayout } from '@/stores/use-default-layout';
import { useOpenEditor } from '@/stores/use-open-editor';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScrollContent } from '@/ui/scroll-content';
import { StatusView } from '@/ui/status-view';
import { Text } from '@/ui/text';

import { AddCharactersDialog } from './add-characters-dialog';
import { CharacterSection } from './character-section';
import { listSelectedCharacters } from './character-selection';
import { PinyinSheetCard } from './pinyin-sheet-card';
import { useCharacterSelection } from './use-character-selection';

function LessonHeading({ lesson, hint }: { lesson: TextbookLesson; hint?: string }): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="caption" tone="accent" isBold>
          {formatLessonNumber(lesson)}
        </Text>
        <Text size="caption" tone="textMuted">
          {hint}
        </Text>
      </View>
      {lesson.kind === 'pinyin' ? (
        <PinyinText text={lesson.title} size={28} />
      ) : (
        <ScriptText role="heading" text={lesson.title} size={28} />
      )}
    </View>
  );
}

export function LessonPage({ lesson }: { lesson: TextbookLesson }): ReactElement {
  const { t } = useTranslation('textbook');
  const defaultLayout = useDefaultLayout();
  const openEditor = useOpenEditor();
  const [selection, setSelection] = useCharacterSelection(lesson);
  const [isAdding, setIsAdding] = useState(false);
  const [additionNotice, setAdditionNotice] = useState<string | null>(null);
  const characters = useMemo(() => listSelectedCharacters(selection), [selection]);
  const sheet = useMemo(
    () => createLessonSheet(lesson, defaultLayout, characters),
    [lesson, defaultLayout, characters],
  );
  const count = characters.length;
  const pagination = usePagination(count > 0 ? sheet : null);
  const isEmpty = selection.write.length + selection.recognise.length === 0;
  const isPinyinLesson = lesson.kind === 'pinyin';

  const footer = !isEmpty && (
    <NextBar
      summary={count > 0 ? t('lesson.selected', { count }) : t('lesson.noneSelected')}
      pagination={pagination}
      onNext={() => openEditor(sheet)}
    />
  );
  return (
    <Screen header={<ScreenHeader title={formatVolume(lesson)} />} footer={footer}>
      <ScrollContent>
        <LessonHeading lesson={lesson} hint={isEmpty ? undefined : t('lesson.hint')} />
        {isPinyinLesson && <PinyinSheetCard lesson={lesson} />}
        {isEmpty && !isPinyinLesson ? (
          <StatusView
            illustration={<PracticeStrip character="读" />}
            title={t('lesson.empty.title')}
            message={t('lesson.empty.message')}
          >
            <Button label={t('add.title')} icon={Plus} onPress={() => setIsAdding(true)} />
          </StatusView>
        ) : (
          <>
            {selection.write.length === 0 && !isPinyinLesson && (
              <Notice message={t('lesson.noWriteCharacters')} />
            )}
            <CharacterSection
              name="write"
              options={selection.write}
              onChange={setSelection}
              onAdd={() => setIsAdding(true)}
            />
            {additionNotice !== null && <Notice message={additionNotice} />}
            {selection.recognise.length > 0 && (
              <CharacterSection
                name="recognise"
                options={selection.recognise}
                onChange={setSelection}
              />
            )}
          </>
        )}
      </ScrollContent>
      <AddCharactersDialog
        isOpen={isAdding}
        selection={selection}
        onAdd={(newSelection, notice) => {
          setSelection(newSelection);
          setAdditionNotice(notice);
        }}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}
