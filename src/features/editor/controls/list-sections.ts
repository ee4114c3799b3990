import { listLayoutControls, type LayoutControl } from '@/sheet/controls/layout-controls';
import type { SheetDefinition } from '@/sheet/sheet';
import type { NumberPreset, SheetContent } from '@/sheet/sheet-content';

export type SectionId = 'problems' | 'exercise' | 'grid' | 'typeface' | 'tracing' | 'page';

/** A section is shown if the sheet has one of these controls. */
const SECTION_CONTROLS: [SectionId, LayoutControl[]][] = [
  ['exercise', ['exercise']],
  ['grid', ['cellSizeMm']],
  ['typeface', ['fontFamily']],
  ['tracing', ['repeats', 'fadeCount']],
  ['page', ['paper']],
];

/** Returns the preset that drew the problems of `content` at random, if there is one. */
export function getRandomPreset(content: SheetContent): NumberPreset | null {
  return content.kind === 'numbers' && content.preset !== 'digits' ? content.preset : null;
}

/** Returns the groups of controls that affect `sheet`, in display order. */
export function listSections({ content, layout }: SheetDefinition): SectionId[] {
  const controls = listLayoutControls(content, layout);
  const sectionIds = SECTION_CONTROLS.filter(([, sectionControls]) =>
    sectionControls.some((control) => controls.includes(control)),
  ).map(([sectionId]) => sectionId);
  return getRandomPreset(content) ? ['problems', ...sectionIds] : sectionIds;
}
