import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { PracticeStrip } from '@/components/practice-strip';
import { QueryView } from '@/components/query-view';
import { listClassicPieces, searchClassicPieces, type ClassicPiece } from '@/content/classics';
import type { ContentDatabase } from '@/content/content-database';
import type { CollectionId } from '@/content/content-enums';
import { useContentQuery } from '@/queries/use-content-query';
import { Button } from '@/ui/button';
import { CardRow } from '@/ui/card-row';
import { ScrollContent } from '@/ui/scroll-content';
import { StatusView } from '@/ui/status-view';
import { useContentPadding } from '@/ui/use-content-padding';

import { PieceRow } from './piece-row';

const RENDERED_SCREEN_COUNT = 5;

interface PieceListProps {
  collectionId?: CollectionId;
  searchText: string;
}

/** A search covers every collection, because few users know which one holds a poem. */
async function findPieces(
  database: ContentDatabase,
  { collectionId, searchText }: PieceListProps,
): Promise<ClassicPiece[]> {
  if (searchText.trim() === '') return listClassicPieces(database, collectionId);
  const pieces = await searchClassicPieces(database, searchText);
  return partition(pieces, (piece) => piece.collection === collectionId).flat();
}

function NoResultsView(): ReactElement {
  const { t } = useTranslation('classics');
  return (
    <ScrollContent>
      <StatusView
        illustration={<PracticeStrip character="寻" />}
        title={t('noResults.title')}
        message={t('noResults.message')}
      >
        <Button
          variant="secondary"
          label={t('noResults.openFreeText')}
          onPress={() => router.navigate('/free-text')}
        />
      </StatusView>
    </ScrollContent>
  );
}

/** The pieces of a collection, or the matches of `searchText` with that collection's first. */
export function PieceList({ collectionId, searchText }: PieceListProps): ReactElement {
  const padding = useContentPadding();
  const query = useContentQuery(
    ['classicPieces', collectionId, searchText],
    async (database) => ({
      pieces: await findPieces(database, { collectionId, searchText }),
      matchedText: searchText,
    }),
    { keepsPreviousData: true },
  );
  return (
    <QueryView query={query}>
      {({ pieces, matchedText }) =>
        pieces.length === 0 ? (
          <NoResultsView />
        ) : (
          <FlatList
            // A new result starts at its top.
            key={matchedText}
            data={pieces}
            keyExtractor={(piece) => piece.id}
            windowSize={RENDERED_SCREEN_COUNT}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={padding}
            renderItem={({ item, index }) => (
              <CardRow isFirst={index === 0} isLast={index === pieces.length - 1}>
                <PieceRow piece={item} searchText={matchedText} />
              </CardRow>
            )}
          />
        )
      }
    </QueryView>
  );
}
