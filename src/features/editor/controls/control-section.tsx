import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { updateLayout } from '@/sheet/controls/layout-changes';
import { listLayoutControls } from '@/sheet/controls/layout-controls';

import { ExerciseSection } from './exercise-section';
import { GridSection } from './grid-section';
import type { SectionId } from './list-sections';
import { PageSection } from './page-section';
import { ProblemsSection } from './problems-section';
import type { ControlsProps, SectionProps } from './section-props';
import { TracingSection } from './tracing-section';
import { TypefaceSection } from './typeface-section';

const SECTION_COMPONENTS: Record<SectionId, ComponentType<SectionProps>> = {
  problems: ProblemsSection,
  exercise: ExerciseSection,
  grid: GridSection,
  typeface: TypefaceSection,
  tracing: TracingSection,
  page: PageSection,
};

export function ControlSection({
  sectionId,
  sheet,
  onChange,
}: ControlsProps & { sectionId: SectionId }): ReactElement {
  const Section = SECTION_COMPONENTS[sectionId];
  return (
    <View className="gap-1.5">
      <Section
        sheet={sheet}
        controls={listLayoutControls(sheet.content, sheet.layout)}
        onChange={onChange}
        onLayoutChange={(changes) => onChange({ layout: updateLayout(sheet.layout, changes) })}
      />
    </View>
  );
}
