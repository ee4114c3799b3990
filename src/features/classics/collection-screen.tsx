import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LimitedSearchField } from '@/components/limited-search-field';
import { NotFoundScreen } from '@/components/not-found-screen';
import { COLLECTION_IDS } from '@/content/content-enums';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { PieceList } from './piece-list';

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation('classics');
  const params = useLocalSearchParams<{ collectionId: string }>();
  const [searchText, setSearchText] = useState('');
  const collectionId = COLLECTION_IDS.find((id) => id === params.collectionId);
  if (!collectionId) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={t(`collection.${collectionId}`)} />}>
      <View className="px-4 pb-3">
        <LimitedSearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <PieceList collectionId={collectionId} searchText={searchText} />
    </Screen>
  );
}
