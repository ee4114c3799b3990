import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ANIM_SPEEDS, type Settings } from '@/storage/settings';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { SegmentedControl } from '@/ui/segmented-control';
import { Touchable } from '@/ui/touchable';

import type { Playback, PlaybackAction } from './playback';

interface PlaybackControlsProps {
  playback: Playback;
  dispatch: Dispatch<PlaybackAction>;
  speed: Settings['animSpeed'];
  onSpeedChange: (speed: Settings['animSpeed']) => void;
}

export function PlaybackControls({
  playback,
  dispatch,
  speed,
  onSpeedChange,
}: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  const isPlaying = playback.status === 'playing';
  return (
    <View className="mb-auto flex-row items-center justify-between gap-1">
      <View className="max-w-[164px] grow flex-row items-center justify-between">
        <IconButton
          icon={SkipBack}
          label={t('playback.previous')}
          isDisabled={playback.strokeIndex === 0}
          onPress={() => dispatch({ type: 'stepBackward' })}
        />
        <Touchable
          label={t(isPlaying ? 'playback.pause' : 'playback.play')}
          onPress={() => dispatch({ type: isPlaying ? 'pause' : 'play' })}
          className="h-[52px] w-[52px] items-center justify-center rounded-full bg-text"
        >
          <Icon icon={isPlaying ? Pause : Play} tone="background" size={24} />
        </Touchable>
        <IconButton
          icon={SkipForward}
          label={t('playback.next')}
          onPress={() => dispatch({ type: 'stepForward' })}
        />
      </View>
      <SegmentedControl
        label={t('playback.speed')}
        values={ANIM_SPEEDS}
        value={speed}
        getValueLabel={(value) => `${value}×`}
        onChange={onSpeedChange}
        className="max-w-[176px] grow"
      />
    </View>
  );
}
