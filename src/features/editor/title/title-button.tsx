import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDefaultTitle } from '@/sheet/parse/get-default-title';
import type { SheetDraft } from '@/sheet/sheet';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import type { UpdateDraft } from '../use-draft';
import { TitleDialog } from './title-dialog';

interface TitleButtonProps {
  draft: SheetDraft;
  onChange: UpdateDraft;
}

export function TitleButton({ draft, onChange }: TitleButtonProps): ReactElement {
  const { t } = useTranslation(['editor', 'sheet']);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { title, content } = draft;
  return (
    <>
      <Touchable
        label={t('rename.open', { title })}
        onPress={() => setIsDialogOpen(true)}
        className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5"
      >
        <Text size="body" isBold numberOfLines={1} className="shrink">
          {title}
        </Text>
        <Icon icon={Pencil} tone="textMuted" size={14} />
      </Touchable>
      {isDialogOpen && (
        <TitleDialog
          initialTitle={title}
          defaultTitle={
            content.kind === 'penControl'
              ? t('sheet:sourceType.penControl')
              : getDefaultTitle(content)
          }
          onSubmit={(newTitle) => onChange({ title: newTitle })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
