import type { ReactElement } from 'react';

import { FontFamilyPicker } from '@/components/font-family-picker';

import type { SectionProps } from './section-props';

export function TypefaceSection({ sheet, onLayoutChange }: SectionProps): ReactElement {
  return (
    <FontFamilyPicker
      value={sheet.layout.fontFamily}
      onChange={(fontFamily) => onLayoutChange({ fontFamily })}
    />
  );
}
