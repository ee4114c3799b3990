import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';

interface ResultBarProps {
  onAgain: () => void;
  onMakeSheet: () => void;
  /** If undefined, "Make a sheet" is the primary action. */
  onNextCharacter: (() => void) | undefined;
}

export function ResultBar({ onAgain, onMakeSheet, onNextCharacter }: ResultBarProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  return (
    <BottomBar>
      <Button variant="secondary" label={t('result.again')} onPress={onAgain} className="grow" />
      <Button
        label={t(onNextCharacter ? 'result.nextCharacter' : 'makeSheet')}
        onPress={onNextCharacter ?? onMakeSheet}
        className="shrink grow"
      />
    </BottomBar>
  );
}
