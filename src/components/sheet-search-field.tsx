import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countTextLength } from '@/sheet/parse/count-text-length';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';

interface SheetSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

/** Searches saved sheets. It refuses a query that is longer than the text of any sheet. */
export function SheetSearchField({ query, onChange }: SheetSearchFieldProps): ReactElement {
  const { t } = useTranslation('library');
  const [isRefused, setIsRefused] = useState(false);

  function changeQuery(text: string): void {
    const isTooLong = countTextLength(text) > MAX_TEXT_LENGTH;
    setIsRefused(isTooLong);
    if (!isTooLong) onChange(text);
  }

  return (
    <View className="gap-2">
      <SearchField label={t('search')} value={query} onChangeText={changeQuery} />
      {isRefused && <Notice variant="error" message={t('queryTooLong')} />}
    </View>
  );
}
