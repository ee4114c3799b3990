import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/query-view';
import { searchCharactersByPinyin } from '@/content/characters';
import { useContentQuery } from '@/queries/use-content-query';
import type { CharacterQuery } from '@/sheet/parse/parse-character-query';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import { ScrollContent } from '@/ui/scroll-content';
import { StatusIcon } from '@/ui/status-icon';
import { StatusView } from '@/ui/status-view';

import { addReadings } from './add-readings';
import { CharacterGrid } from './character-grid';

/** More than the characters of any one syllable. */
const MAX_MATCH_COUNT = 300;

function SearchMessage({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <ScrollContent>
      <StatusView illustration={<StatusIcon icon={Search} />} title={title} message={message} />
    </ScrollContent>
  );
}

function Matches({
  query,
}: {
  query: Extract<CharacterQuery, { kind: 'characters' | 'syllable' }>;
}): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const isText = query.kind === 'characters';
  const matchQuery = useContentQuery(
    ['characterSearch', query],
    (database) =>
      isText
        ? addReadings(database, query.characters)
        : searchCharactersByPinyin(database, query, MAX_MATCH_COUNT),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  return (
    <QueryView query={matchQuery}>
      {(matches) =>
        matches.length === 0 ? (
          <SearchMessage title={t('search.noMatch')} message={t('search.advice')} />
        ) : (
          // The key resets the scroll position for new results.
          <CharacterGrid
            key={matches[0]?.character}
            sections={[{ title: t('search.results'), matches, isSequence: isText }]}
          />
        )
      }
    </QueryView>
  );
}

export function SearchResults({ query }: { query: CharacterQuery }): ReactElement {
  const { t } = useTranslation('strokeOrder');
  switch (query.kind) {
    case 'none':
      return <SearchMessage title={t('search.none')} message={t('search.advice')} />;
    case 'tooLong':
      return (
        <SearchMessage
          title={t('search.tooLong')}
          message={t('search.tooLongAdvice', { limit: MAX_TEXT_LENGTH })}
        />
      );
    default:
      return <Matches query={query} />;
  }
}
