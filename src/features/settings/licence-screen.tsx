import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryView } from '@/components/query-view';
import type { Licence } from '@/content/licences';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScrollContent } from '@/ui/scroll-content';
import { Text } from '@/ui/text';

import { splitParagraphs } from './split-paragraphs';
import { useLicences } from './use-licences';

function Paragraphs({ text }: { text: string }): ReactElement[] {
  return splitParagraphs(text).map((paragraph, index) => (
    <Text key={index} selectable>
      {paragraph}
    </Text>
  ));
}

function LicenceText({ licence }: { licence: Licence }): ReactElement {
  const { i18n } = useTranslation();
  const translatedNotice = i18n.language === 'zh-Hans' ? licence.chineseNotice : null;
  const notice = translatedNotice ?? licence.notice;
  return (
    <ScrollContent>
      <View className="gap-1 pt-2">
        <Text role="heading" size="title" isBold>
          {licence.name}
        </Text>
        <Text tone="textMuted">{`${licence.version} · ${licence.licenceName}`}</Text>
      </View>
      {notice !== null && (
        <Card className="gap-3 p-4">
          <Paragraphs text={notice} />
        </Card>
      )}
      <Paragraphs text={licence.text} />
    </ScrollContent>
  );
}

export function LicenceScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { licenceIndex } = useLocalSearchParams();
  const licencesQuery = useLicences();
  const licence = licencesQuery.data?.find(({ sortIndex }) => String(sortIndex) === licenceIndex);
  if (licencesQuery.isSuccess && !licence) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={t('licences.title')} />}>
      <QueryView query={licencesQuery}>
        {() => licence && <LicenceText licence={licence} />}
      </QueryView>
    </Screen>
  );
}
