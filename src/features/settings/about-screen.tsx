import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Seal } from '@/components/seal';
import { listVolumes } from '@/content/lessons';
import { useContentQuery } from '@/queries/use-content-query';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScrollContent } from '@/ui/scroll-content';
import { Text } from '@/ui/text';

import { CardSection } from './card-section';
import { EditionTable } from './edition-table';

const SEAL_SIZE = 76;

interface StatementProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

function Statement({ icon, title, message }: StatementProps): ReactElement {
  return (
    <View className="flex-row gap-3 p-4">
      <Icon icon={icon} tone="accent" />
      <View className="flex-1 gap-1">
        <Text isBold>{title}</Text>
        <Text tone="textMuted">{message}</Text>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const volumesQuery = useContentQuery(['volumes'], listVolumes);
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <ScrollContent gap={8}>
        <View className="items-center gap-1 pb-1 pt-4">
          <Seal size={SEAL_SIZE} />
          <Text size="title" isBold className="pt-3 text-center">
            {t('about.appName')}
          </Text>
          <Text tone="textMuted" className="text-center">
            {t('about.tagline')}
          </Text>
          <Text size="caption" tone="textMuted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <CardSection title={t('about.privacy.title')}>
          <Statement
            icon={ShieldCheck}
            title={t('about.privacy.localTitle')}
            message={t('about.privacy.localMessage')}
          />
          <Divider />
          <Statement
            icon={CloudOff}
            title={t('about.privacy.backupTitle')}
            message={t('about.privacy.backupMessage')}
          />
        </CardSection>
        <CardSection title={t('about.textbooks.title')}>
          <Text tone="textMuted" className="p-4">
            {t('about.textbooks.message')}
          </Text>
          <QueryView query={volumesQuery}>
            {(volumes) => <EditionTable volumes={volumes} />}
          </QueryView>
        </CardSection>
        <CardSection title={t('about.readings.title')}>
          <Text tone="textMuted" className="p-4">
            {t('about.readings.message')}
          </Text>
        </CardSection>
        <CardSection title={t('about.credits.title')}>
          <Text tone="textMuted" className="p-4">
            {t('about.credits.message')}
          </Text>
          <Divider />
          <LinkRow label={t('licences.title')} onPress={() => router.navigate('/about/licences')}>
            <Text>{t('licences.title')}</Text>
          </LinkRow>
        </CardSection>
      </ScrollContent>
    </Screen>
  );
}
