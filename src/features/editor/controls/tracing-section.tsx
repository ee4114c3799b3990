import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_REPEATS, MIN_REPEATS, TRACE_MODES } from '@/sheet/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Stepper } from '@/ui/stepper';

import type { SectionProps } from './section-props';

export function TracingSection({
  sheet: { content, layout },
  controls,
  onLayoutChange,
}: SectionProps): ReactElement {
  const { t } = useTranslation('editor');
  const hanUnit = layout.exercise === 'passage' ? 'rows' : 'cells';
  return (
    <>
      {controls.includes('repeats') && (
        <Stepper
          label={t(`repeats.${hanUnit}`)}
          value={layout.repeats}
          minimum={MIN_REPEATS}
          maximum={MAX_REPEATS}
          onChange={(repeats) => onLayoutChange({ repeats })}
        />
      )}
      {controls.includes('fadeCount') && (
        <Stepper
          label={t(`fadeCount.${content.kind === 'han' ? hanUnit : 'copies'}`)}
          value={layout.fadeCount}
          minimum={0}
          maximum={layout.repeats}
          onChange={(fadeCount) => onLayoutChange({ fadeCount })}
        />
      )}
      {controls.includes('traceMode') && (
        <SegmentedControl
          label={t('traceMode.label')}
          values={TRACE_MODES}
          value={layout.traceMode}
          getValueLabel={(traceMode) => t(`traceMode.${traceMode}`)}
          onChange={(traceMode) => onLayoutChange({ traceMode })}
        />
      )}
    </>
  );
}
