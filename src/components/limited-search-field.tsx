import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countTextLength } from '@/sheet/parse/count-text-length';
import { MAX_TEXT_LENGTH } from '@/sheet/sheet';
import { Notice } from '@/ui/notice';
import { SearchField } from '@/ui/search-field';

interface LimitedSearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A search field that refuses a query that is longer than the text of any sheet. */
export function LimitedSearchField({
  label,
  value,
  onChangeText,
}: LimitedSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRefused, setIsRefused] = useState(false);

  function changeQuery(text: string): void {
    const isTooLong = countTextLength(text) > MAX_TEXT_LENGTH;
    setIsRefused(isTooLong);
    if (!isTooLong) onChangeText(text);
  }

  return (
    <View className="gap-2">
      <SearchField label={label} value={value} onChangeText={changeQuery} />
      {isRefused && <Notice variant="error" message={t('queryTooLong')} />}
    </View>
  );
}
