import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/tab-header';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Icon } from '@/ui/icon';
import { LinkRow } from '@/ui/link-row';
import { Screen } from '@/ui/screen';
import { ScrollContent } from '@/ui/scroll-content';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { ClearDataDialog } from './clear-data-dialog';
import { GeneralSection } from './general-section';
import { SheetDefaultsSection } from './sheet-defaults-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <ScrollContent gap={8}>
        <SheetDefaultsSection />
        <GeneralSection />
        <Card className="mt-2">
          <LinkRow
            label={t('about.title')}
            leading={<Icon icon={Info} tone="textMuted" />}
            onPress={() => router.navigate('/about')}
          >
            <Text>{t('about.title')}</Text>
          </LinkRow>
          <Divider />
          <Touchable
            label={t('clear.action')}
            onPress={() => setIsDialogOpen(true)}
            className="min-h-14 flex-row items-center gap-3 px-4"
          >
            <Icon icon={Trash} tone="accent" />
            <Text tone="accent">{t('clear.action')}</Text>
          </Touchable>
        </Card>
      </ScrollContent>
      {isDialogOpen && <ClearDataDialog onClose={() => setIsDialogOpen(false)} />}
    </Screen>
  );
}
