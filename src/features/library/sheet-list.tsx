import { LegendList } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/queries/use-today';
import type { SheetSummary } from '@/storage/sheets/list-sheet-summaries';
import { Button } from '@/ui/button';
import { CardRow } from '@/ui/card-row';
import { LIST_KEYBOARD_PROPS } from '@/ui/list-keyboard-props';
import { ScrollContent } from '@/ui/scroll-content';
import { StatusIcon } from '@/ui/status-icon';
import { StatusView } from '@/ui/status-view';
import { useContentPadding } from '@/ui/use-content-padding';

import type { LibraryFilter } from './filter-bar';
import { SheetMenu } from './sheet-menu';
import { SheetRow } from './sheet-row';
import { useDeleteSheet } from './use-delete-sheet';
import { useDuplicateSheet } from './use-duplicate-sheet';
import type { Selection } from './use-selection';

const ESTIMATED_ROW_HEIGHT = 93;

interface SheetListProps {
  sheets: SheetSummary[];
  /** The filter that produced `sheets`. The list returns to its top when this changes. */
  filter: LibraryFilter;
  selection: Selection;
  onClearFilter: () => void;
}

export function SheetList({
  sheets,
  filter,
  selection,
  onClearFilter,
}: SheetListProps): ReactElement {
  const { t } = useTranslation('library');
  const padding = useContentPadding();
  const today = useToday();
  const deleteSheet = useDeleteSheet();
  const duplicateSheet = useDuplicateSheet();
  const [menuSheet, setMenuSheet] = useState<SheetSummary | null>(null);
  const extraData = useMemo(() => [selection, today, sheets.length], [selection, today, sheets]);

  if (sheets.length === 0) {
    return (
      <ScrollContent>
        <StatusView
          illustration={<StatusIcon icon={SearchX} />}
          title={t('noResults.title')}
          message={t('noResults.message')}
        >
          <Button variant="secondary" label={t('noResults.showAll')} onPress={onClearFilter} />
        </StatusView>
      </ScrollContent>
    );
  }
  return (
    <>
      <LegendList
        key={JSON.stringify(filter)}
        data={sheets}
        extraData={extraData}
        keyExtractor={(sheet) => sheet.id}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        // A row holds the state of its swipe, which must not pass to another sheet.
        recycleItems={false}
        {...LIST_KEYBOARD_PROPS}
        style={{ flex: 1 }}
        contentContainerStyle={padding}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === sheets.length - 1}>
            <SheetRow
              sheet={item}
              today={today}
              isSelecting={selection.isActive}
              selectionOrder={selection.getOrder(item)}
              onToggle={selection.toggle}
              onOpenMenu={setMenuSheet}
              onDelete={deleteSheet}
            />
          </CardRow>
        )}
      />
      {menuSheet && (
        <SheetMenu
          sheet={menuSheet}
          onDuplicate={duplicateSheet}
          onDelete={deleteSheet}
          onClose={() => setMenuSheet(null)}
        />
      )}
    </>
  );
}
