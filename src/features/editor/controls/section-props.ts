import type { LayoutControl } from '@/sheet/controls/layout-controls';
import type { Layout } from '@/sheet/layout';
import type { SheetDefinition } from '@/sheet/sheet';

import type { UpdateDraft } from '../use-draft';

export interface ControlsProps {
  sheet: SheetDefinition;
  onChange: UpdateDraft;
}

export interface SectionProps extends ControlsProps {
  /** The controls that affect `sheet`. */
  controls: readonly LayoutControl[];
  onLayoutChange: (changes: Partial<Layout>) => void;
}
