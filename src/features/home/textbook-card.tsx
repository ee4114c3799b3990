import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { formatVolume } from '@/i18n/format-textbook';
import type { CurrentLesson } from '@/queries/load-volume-progress';
import { useCurrentLesson } from '@/queries/use-current-lesson';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { NextLesson } from './next-lesson';
import { VolumeFinishedPrompt, ChooseVolumePrompt } from './volume-prompts';

function CardBody({ currentLesson }: { currentLesson: CurrentLesson | null }): ReactElement {
  if (!currentLesson) return <ChooseVolumePrompt />;
  const { lesson, isVolumeFinished } = currentLesson;
  return isVolumeFinished ? (
    <VolumeFinishedPrompt volume={lesson} />
  ) : (
    <NextLesson lesson={lesson} />
  );
}

export function TextbookCard(): ReactElement {
  const { t } = useTranslation('home');
  const query = useCurrentLesson();
  const volume = query.data?.lesson;
  return (
    <Card className="min-h-48 px-4 pb-4 pt-1">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <View className="flex-1 flex-row flex-wrap gap-x-2 py-2">
          <Text role="heading" size="caption" tone="accent" isBold>
            {t('textbook.title')}
          </Text>
          {volume && (
            <Text size="caption" tone="accent">
              {formatVolume(volume)}
            </Text>
          )}
        </View>
        {volume && (
          <TextButton
            text={t('textbook.chooseLesson')}
            tone="textMuted"
            trailingIcon={ChevronRight}
            onPress={() => router.navigate('/textbook')}
          />
        )}
      </View>
      <QueryView query={query}>
        {(currentLesson) => <CardBody currentLesson={currentLesson} />}
      </QueryView>
    </Card>
  );
}
