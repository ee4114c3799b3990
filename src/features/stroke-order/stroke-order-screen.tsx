import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { parseCharacterQuery, type CharacterQuery } from '@/sheet/parse/parse-character-query';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { SearchField } from '@/ui/search-field';
import { TextButton } from '@/ui/text-button';

import { Demonstration } from './demonstration/demonstration';
import { SearchResults } from './search/search-results';
import { SuggestedCharacters } from './search/suggested-characters';
import { UnavailableView } from './unavailable-view';
import { useCharacterParams } from './use-character-params';
import { useMakeSheet } from './use-make-sheet';
import { useStrokeData } from './use-stroke-data';

function getOnlyCharacter(query: CharacterQuery): string | undefined {
  return query.kind === 'characters' && query.characters.length === 1
    ? query.characters[0]
    : undefined;
}

export function StrokeOrderScreen(): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const params = useCharacterParams();
  const makeSheet = useMakeSheet();
  const [text, setText] = useState('');
  const query = useMemo(() => (text.trim() === '' ? null : parseCharacterQuery(text)), [text]);
  const character = query ? getOnlyCharacter(query) : params.character;
  const strokeDataQuery = useStrokeData(character);
  const canTrace = character !== undefined && Boolean(strokeDataQuery.data);

  function openTrace(): void {
    Keyboard.dismiss();
    const characters = params.characters.join('');
    router.navigate({ pathname: '/trace', params: { character, characters } });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          action={
            canTrace && <TextButton text={t('makeSheet')} onPress={() => makeSheet(character)} />
          }
        />
      }
      footer={
        canTrace && (
          <BottomBar>
            <Button
              label={t('trace.title')}
              icon={PenLine}
              onPress={openTrace}
              className="flex-1"
            />
          </BottomBar>
        )
      }
    >
      <View className="px-4 pb-2">
        <SearchField label={t('search.label')} value={text} onChangeText={setText} />
      </View>
      {character === undefined &&
        (query ? <SearchResults query={query} /> : <SuggestedCharacters />)}
      {character !== undefined && (
        <QueryView query={strokeDataQuery}>
          {(strokeData) =>
            strokeData ? (
              <Demonstration key={character} strokeData={strokeData} />
            ) : (
              <UnavailableView character={character} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
