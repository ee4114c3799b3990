import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryView } from '@/components/query-view';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import type { ResultAction } from './trace/result-bar';
import { TracePractice } from './trace/trace-practice';
import { UnavailableView } from './unavailable-view';
import { useCharacterParams } from './use-character-params';
import { useStrokeData } from './use-stroke-data';

export function TraceScreen(): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const { character, characters } = useCharacterParams();
  const query = useStrokeData(character);
  const index = characters.indexOf(character ?? '');
  const isInSequence = index !== -1 && characters.length > 1;
  const nextCharacter = isInSequence ? characters[index + 1] : undefined;
  // Loaded in advance, so that "Next character" shows no loading state.
  useStrokeData(nextCharacter);
  if (character === undefined) return <NotFoundScreen />;

  function getSequenceAction(): ResultAction | undefined {
    if (!isInSequence) return undefined;
    if (nextCharacter === undefined) {
      return { label: t('result.openLog'), onPress: () => router.dismissTo('/practice-log') };
    }
    return {
      label: t('result.nextCharacter'),
      onPress: () => router.setParams({ character: nextCharacter }),
    };
  }

  const sequenceAction = getSequenceAction();
  const title = isInSequence
    ? t('trace.sequenceTitle', { number: index + 1, total: characters.length })
    : t('trace.title');
  if (query.data) {
    return (
      <>
        {/* A stroke from left to right would otherwise start the iOS swipe-back. */}
        <Stack.Screen options={{ gestureEnabled: false }} />
        <TracePractice
          key={character}
          title={title}
          strokeData={query.data}
          sequenceAction={sequenceAction}
        />
      </>
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView query={query}>
        {() => (
          <UnavailableView character={character}>
            {sequenceAction && <Button variant="secondary" {...sequenceAction} />}
          </UnavailableView>
        )}
      </QueryView>
    </Screen>
  );
}
