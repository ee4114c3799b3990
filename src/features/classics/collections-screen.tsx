import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LimitedSearchField } from '@/components/limited-search-field';
import { QueryView } from '@/components/query-view';
import { listClassicCollections } from '@/content/classics';
import { useContentQuery } from '@/queries/use-content-query';
import { CardRow } from '@/ui/card-row';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { ScrollContent } from '@/ui/scroll-content';

import { CollectionRow } from './collection-row';
import { PieceList } from './piece-list';

export function CollectionsScreen(): ReactElement {
  const { t } = useTranslation('classics');
  const [searchText, setSearchText] = useState('');
  const collectionsQuery = useContentQuery(['classicCollections'], listClassicCollections);
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <View className="px-4 pb-3">
        <LimitedSearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      {searchText.trim() === '' ? (
        <QueryView query={collectionsQuery}>
          {(collections) => (
            <ScrollContent gap={0}>
              {collections.map((collection, index) => (
                <CardRow
                  key={collection.id}
                  isFirst={index === 0}
                  isLast={index === collections.length - 1}
                >
                  <CollectionRow {...collection} />
                </CardRow>
              ))}
            </ScrollContent>
          )}
        </QueryView>
      ) : (
        <PieceList searchText={searchText} />
      )}
    </Screen>
  );
}
