import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';

interface TracingBarProps {
  isWatching: boolean;
  canSkip: boolean;
  onWatchingChange: (isWatching: boolean) => void;
  onSkip: () => void;
}

export function TracingBar({
  isWatching,
  canSkip,
  onWatchingChange,
  onSkip,
}: TracingBarProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  return (
    <BottomBar>
      <Button
        variant="secondary"
        icon={isWatching ? PenLine : Play}
        label={t(isWatching ? 'trace.resume' : 'trace.watch')}
        onPress={() => onWatchingChange(!isWatching)}
        className="shrink grow"
      />
      <Button
        variant="secondary"
        icon={SkipForward}
        label={t('trace.skip')}
        isDisabled={!canSkip}
        onPress={onSkip}
        className="grow"
      />
    </BottomBar>
  );
}
