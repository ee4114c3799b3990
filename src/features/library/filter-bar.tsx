import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LimitedSearchField } from '@/components/limited-search-field';
import { SOURCE_TYPES, type SourceType } from '@/sheet/sheet';
import { Chip } from '@/ui/chip';

export interface LibraryFilter {
  query: string;
  sourceType?: SourceType;
}

export const NO_FILTER: LibraryFilter = { query: '' };

interface FilterBarProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

/** The search field and the source chips. */
export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation(['library', 'sheet']);
  return (
    <View className="gap-1.5 pb-1.5">
      <View className="px-4">
        <LimitedSearchField
          label={t('search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filter.label')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {[undefined, ...SOURCE_TYPES].map((sourceType) => (
          <Chip
            key={sourceType ?? 'all'}
            label={sourceType ? t(`sheet:sourceType.${sourceType}`) : t('filter.all')}
            isSelected={sourceType === filter.sourceType}
            onPress={() => onChange({ ...filter, sourceType })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
