import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';

export interface ResultAction {
  label: string;
  onPress: () => void;
}

interface ResultBarProps {
  onAgain: () => void;
  primaryAction: ResultAction;
}

export function ResultBar({ onAgain, primaryAction }: ResultBarProps): ReactElement {
  const { t } = useTranslation('strokeOrder');
  return (
    <BottomBar>
      <Button variant="secondary" label={t('result.again')} onPress={onAgain} className="grow" />
      <Button {...primaryAction} className="shrink grow" />
    </BottomBar>
  );
}
