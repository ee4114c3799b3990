import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { listPolyphones } from '@/content/readings';
import { setReading } from '@/pinyin/polyphones';
import { useContentQuery } from '@/queries/use-content-query';
import type { Layout } from '@/sheet/layout';
import type { HanContent } from '@/sheet/sheet-content';
import { FieldRow } from '@/ui/field-row';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { FullScreenModal } from '../full-screen-modal';
import type { UpdateDraft } from '../use-draft';
import { isReadingPrinted } from './is-reading-printed';
import { ReadingList } from './reading-list';

interface ReadingsButtonProps {
  content: HanContent;
  layout: Layout;
  onChange: UpdateDraft;
}

/** Opens the list of polyphones. It renders nothing if the sheet prints the reading of none. */
export function ReadingsButton({
  content,
  layout,
  onChange,
}: ReadingsButtonProps): ReactElement | null {
  const { t } = useTranslation('editor');
  // The content at opening fixes the rows, so an option stays listed after another is chosen.
  const [openedContent, setOpenedContent] = useState<HanContent | null>(null);
  const listedContent = openedContent ?? content;
  const query = useContentQuery(
    ['polyphones', listedContent],
    (database) => listPolyphones(database, listedContent),
    { keepsPreviousData: true, cacheTimeMs: 0 },
  );
  const occurrences = (query.data ?? []).filter((occurrence) =>
    isReadingPrinted(occurrence, content, layout),
  );
  if (occurrences.length === 0 && !query.isError && !openedContent) return null;

  return (
    <>
      <Touchable label={t('readings.title')} onPress={() => setOpenedContent(content)}>
        <FieldRow label={t('readings.title')}>
          <View className="flex-row items-center gap-1">
            {query.isSuccess && <Text tone="textMuted">{occurrences.length}</Text>}
            <Icon icon={ChevronRight} tone="textMuted" size={18} />
          </View>
        </FieldRow>
      </Touchable>
      {openedContent && (
        <FullScreenModal title={t('readings.title')} onClose={() => setOpenedContent(null)}>
          <QueryView query={query}>
            {() => (
              <ReadingList
                occurrences={occurrences}
                content={content}
                onSelect={(location, reading) =>
                  onChange({ content: setReading(content, location, reading) })
                }
              />
            )}
          </QueryView>
        </FullScreenModal>
      )}
    </>
  );
}
