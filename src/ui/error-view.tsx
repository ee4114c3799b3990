import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { StatusIcon } from './status-icon';
import { StatusView } from './status-view';

interface ErrorViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorView({ title, message, onRetry }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView illustration={<StatusIcon icon={CircleAlert} />} title={title} message={message}>
      <Button label={t('retry')} onPress={onRetry} />
    </StatusView>
  );
}
