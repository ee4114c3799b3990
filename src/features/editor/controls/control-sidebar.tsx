import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollContent } from '@/ui/scroll-content';
import { SectionHeader } from '@/ui/section-header';

import { ControlSection } from './control-section';
import { listSections } from './list-sections';
import type { ControlsProps } from './section-props';

/** Every section at once, beside the preview of a wide screen. */
export function ControlSidebar({ sheet, onChange }: ControlsProps): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <View className="w-[380px] bg-surface">
      <ScrollContent>
        {listSections(sheet).map((sectionId) => (
          <View key={sectionId}>
            <SectionHeader title={t(`section.${sectionId}`)} />
            <ControlSection sectionId={sectionId} sheet={sheet} onChange={onChange} />
          </View>
        ))}
      </ScrollContent>
    </View>
  );
}
