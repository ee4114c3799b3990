import { useFocusEffect } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useEffect, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StrokeData } from '@/content/stroke-data';
import { useUserMutation } from '@/queries/use-user-mutation';
import { addRecentCharacter } from '@/storage/settings';
import { useSettingsStore } from '@/stores/settings-store';
import { IconButton } from '@/ui/icon-button';

import { createPlayback, reducePlayback } from './playback';
import { PlaybackBoard } from './playback-board';
import { PlaybackControls } from './playback-controls';
import { BoardFrame } from '../board/board-frame';
import { CharacterHeading } from '../character-heading';
import { StepStrip } from '../step-strip';

function useRecordRecentCharacter(character: string): void {
  const { mutate } = useUserMutation(addRecentCharacter, {
    onSuccess: (settings) => useSettingsStore.setState(settings),
    // The user asked for no write, so a failure must not interrupt the demonstration.
    showsErrorToast: false,
  });
  useEffect(() => mutate(character), [character, mutate]);
}

/** Plays at once, unless reduce-motion is on. Change its `key` with the character. */
export function Demonstration({ strokeData }: { strokeData: StrokeData }): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const { character, strokes } = strokeData;
  const isMotionReduced = useReducedMotion();
  const [playback, dispatch] = useReducer(
    reducePlayback,
    createPlayback(strokes.length, !isMotionReduced),
  );
  const [speed, setSpeed] = useState(useSettingsStore((settings) => settings.animSpeed));
  const selectStroke = useCallback(
    (strokeIndex: number) => dispatch({ type: 'selectStroke', strokeIndex }),
    [],
  );
  useFocusEffect(useCallback(() => () => dispatch({ type: 'pause' }), []));
  useRecordRecentCharacter(character);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      alwaysBounceVertical={false}
      contentContainerClassName="grow gap-2 px-4 pb-1.5"
    >
      <CharacterHeading strokeData={strokeData} strokeIndex={playback.strokeIndex} />
      <BoardFrame>
        {(size) => (
          <>
            <PlaybackBoard
              strokeData={strokeData}
              size={size}
              speed={speed}
              playback={playback}
              dispatch={dispatch}
            />
            <IconButton
              icon={RotateCcw}
              iconSize={20}
              tone="textMuted"
              label={t('playback.replay')}
              onPress={() => dispatch({ type: 'replay' })}
              className="absolute right-0 top-0"
            />
          </>
        )}
      </BoardFrame>
      <View className="my-auto">
        <StepStrip
          strokeData={strokeData}
          currentIndex={playback.status === 'finished' ? null : playback.strokeIndex}
          onSelect={selectStroke}
        />
      </View>
      <PlaybackControls
        playback={playback}
        dispatch={dispatch}
        speed={speed}
        onSpeedChange={setSpeed}
      />
    </ScrollView>
  );
}
