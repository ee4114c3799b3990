import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadFallbackCharacters } from '@/content/sheet-pages';
import { useContentQuery } from '@/queries/use-content-query';
import type { SheetDefinition } from '@/sheet/sheet';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

/** A longer list would take the preview's space, so it continues in a dialog. */
const MAX_INLINE_CHARACTER_COUNT = 6;

/** Lists the characters that are printed in regular script because the typeface lacks them. */
export function FallbackNotice({ sheet }: { sheet: SheetDefinition }): ReactElement | null {
  const { t } = useTranslation(['editor', 'common']);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: characters = [] } = useContentQuery(
    ['fallbackCharacters', sheet.content, sheet.layout.fontFamily, sheet.layout.exercise],
    (database) => loadFallbackCharacters(database, sheet),
    { keepsPreviousData: true, cacheTimeMs: 0, showsErrorToast: true },
  );
  if (characters.length === 0) return null;

  const isTruncated = characters.length > MAX_INLINE_CHARACTER_COUNT;
  const inlineText = characters.slice(0, MAX_INLINE_CHARACTER_COUNT).join(' ');
  return (
    <View className="w-full max-w-content self-center px-1">
      <Notice
        message={t('fallback.notice', { characters: isTruncated ? `${inlineText}…` : inlineText })}
        action={
          isTruncated && (
            <TextButton
              text={t('fallback.showAll', { characterCount: characters.length })}
              onPress={() => setIsDialogOpen(true)}
            />
          )
        }
      />
      {isDialogOpen && (
        <Dialog
          title={t('fallback.title')}
          onClose={() => setIsDialogOpen(false)}
          actions={<Button label={t('common:close')} onPress={() => setIsDialogOpen(false)} />}
        >
          <Text size="title">{characters.join(' ')}</Text>
        </Dialog>
      )}
    </View>
  );
}
