import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryView } from '@/components/query-view';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { TracePractice } from './trace/trace-practice';
import { UnavailableView } from './unavailable-view';
import { useCharacterParams } from './use-character-params';
import { useStrokeData } from './use-stroke-data';

function findNextCharacter(characters: string[], character: string): string | undefined {
  const index = characters.indexOf(character);
  return index === -1 ? undefined : characters[index + 1];
}

export function TraceScreen(): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const { character, characters } = useCharacterParams();
  const query = useStrokeData(character);
  const nextCharacter = character && findNextCharacter(characters, character);
  // Loaded in advance, so that "Next character" shows no loading state.
  useStrokeData(nextCharacter);
  if (character === undefined) return <NotFoundScreen />;

  const openNextCharacter = nextCharacter
    ? (): void => router.setParams({ character: nextCharacter })
    : undefined;
  if (query.data) {
    return (
      <>
        {/* A stroke from left to right would otherwise start the iOS swipe-back. */}
        <Stack.Screen options={{ gestureEnabled: false }} />
        <TracePractice
          key={character}
          strokeData={query.data}
          onNextCharacter={openNextCharacter}
        />
      </>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('trace.title')} />}>
      <QueryView query={query}>
        {() => (
          <UnavailableView character={character}>
            {openNextCharacter && (
              <Button
                variant="secondary"
                label={t('result.nextCharacter')}
                onPress={openNextCharacter}
              />
            )}
          </UnavailableView>
        )}
      </QueryView>
    </Screen>
  );
}
