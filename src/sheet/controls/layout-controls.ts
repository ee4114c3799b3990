import type { Layout } from '../layout';
import { getTraceCount } from '../marks/ink';
import { listHanTokens } from '../rows/han-tokens';
import { isSum } from '../rows/number-rows';
import type { HanContent, SheetContent } from '../sheet-content';

export type LayoutControl = keyof Layout;

const PAGE_CONTROLS: LayoutControl[] = ['cellSizeMm', 'paper', 'showTitle', 'showDate'];

function listControlIf(condition: boolean, control: LayoutControl): LayoutControl[] {
  return condition ? [control] : [];
}

function listHanControls(content: HanContent, layout: Layout): LayoutControl[] {
  const hasLines = layout.gridType !== 'blank';
  if (layout.exercise === 'dictation') {
    return ['exercise', 'gridType', ...listControlIf(hasLines, 'gridColor')];
  }
  const isDrill = layout.exercise === 'drill';
  const hasTraces = getTraceCount(layout) > 0;
  const hasSteps = isDrill && layout.showStrokeOrder;
  const hasPunctuation = listHanTokens(content).some((token) => token.kind === 'punctuation');
  return [
    'exercise',
    'gridType',
    ...listControlIf(hasLines || hasTraces || hasSteps, 'gridColor'),
    'fontFamily',
    'repeats',
    ...listControlIf(layout.repeats > 1, 'fadeCount'),
    ...listControlIf(hasTraces, 'traceMode'),
    'showPinyin',
    ...listControlIf(isDrill, 'showStrokeOrder'),
    ...listControlIf(!isDrill && hasPunctuation, 'showPunctuation'),
  ];
}

function listCopyControls(layout: Layout): LayoutControl[] {
  return ['gridColor', 'fadeCount', ...listControlIf(layout.fadeCount > 0, 'traceMode')];
}

function listContentControls(content: SheetContent, layout: Layout): LayoutControl[] {
  switch (content.kind) {
    case 'han':
      return listHanControls(content, layout);
    case 'pinyin':
    case 'english':
      return listCopyControls(layout);
    case 'numbers':
      return content.lines.every((line) => isSum(line, layout))
        ? ['gridColor']
        : listCopyControls(layout);
    case 'penControl':
      return ['gridColor'];
  }
}

/** Returns the fields of `layout` that affect a sheet of `content`. */
export function listLayoutControls(content: SheetContent, layout: Layout): LayoutControl[] {
  return [...listContentControls(content, layout), ...PAGE_CONTROLS];
}
