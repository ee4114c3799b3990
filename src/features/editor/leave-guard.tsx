import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';

interface LeaveGuardProps {
  isDirty: boolean;
  /** Resolves to whether the save succeeded. */
  onSave: () => Promise<boolean>;
}

/** Intercepts the back button, Android back and iOS swipe-back while `isDirty` is true. */
export function LeaveGuard({ isDirty, onSave }: LeaveGuardProps): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function discardAndLeave(action: NavigationAction): void {
    closeDialog();
    navigation.dispatch(action);
  }

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    closeDialog();
    if (await onSave()) navigation.dispatch(action);
  }

  return (
    <Dialog
      title={t('leave.title')}
      message={t('leave.message')}
      onClose={closeDialog}
      actions={
        <>
          <Button label={t('common:save')} onPress={() => void saveAndLeave(blockedAction)} />
          <Button
            variant="secondary"
            label={t('leave.discard')}
            onPress={() => discardAndLeave(blockedAction)}
          />
          <Button variant="secondary" label={t('leave.keepEditing')} onPress={closeDialog} />
        </>
      }
    />
  );
}
