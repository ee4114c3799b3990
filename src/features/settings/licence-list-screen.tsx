import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import type { Licence } from '@/content/licences';
import { CardRow } from '@/ui/card-row';
import { LinkRow } from '@/ui/link-row';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SectionHeader } from '@/ui/section-header';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

import { useLicences } from './use-licences';

const ESTIMATED_ROW_HEIGHT = 62;

interface LicenceRowProps {
  licence: Licence;
  /** Whether the row is the first, or the last, of its category. */
  isFirst: boolean;
  isLast: boolean;
}

function LicenceRow({ licence, isFirst, isLast }: LicenceRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { category, name, licenceName, sortIndex } = licence;
  return (
    <View className={isLast ? 'pb-2' : ''}>
      {isFirst && <SectionHeader title={t(`licences.${category}`)} />}
      <CardRow isFirst={isFirst} isLast={isLast}>
        <LinkRow
          label={`${name}, ${licenceName}`}
          onPress={() => router.navigate(`/about/licences/${sortIndex}`)}
        >
          <Text>{name}</Text>
          <Text size="caption" tone="textMuted">
            {licenceName}
          </Text>
        </LinkRow>
      </CardRow>
    </View>
  );
}

export function LicenceListScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const padding = useContentPadding();
  return (
    <Screen header={<ScreenHeader title={t('licences.title')} />}>
      <QueryView query={useLicences()}>
        {(licences) => (
          <LegendList
            recycleItems
            data={licences}
            keyExtractor={({ name }) => name}
            estimatedItemSize={ESTIMATED_ROW_HEIGHT}
            contentContainerStyle={padding}
            renderItem={({ item, index }) => (
              <LicenceRow
                licence={item}
                isFirst={licences[index - 1]?.category !== item.category}
                isLast={licences[index + 1]?.category !== item.category}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
