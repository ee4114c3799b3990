import type { LatinFaces } from '../glyph';
import type { SheetDefinition } from '../sheet';
import { createDictationRows } from './dictation-rows';
import { createDrillRows } from './drill-rows';
import { createNumberRows } from './number-rows';
import { createPassageRows } from './passage-rows';
import { createPenControlRows } from './pen-control-rows';
import type { SheetRows } from './row';
import { createRuledRows } from './ruled-rows';

const HAN_ROW_FACTORIES = {
  drill: createDrillRows,
  passage: createPassageRows,
  dictation: createDictationRows,
};

export function createSheetRows(
  { content, layout }: SheetDefinition,
  latinFaces: LatinFaces,
): SheetRows {
  switch (content.kind) {
    case 'han':
      return HAN_ROW_FACTORIES[layout.exercise](content, layout, latinFaces);
    case 'pinyin':
    case 'english':
      return createRuledRows(content, layout, latinFaces);
    case 'numbers':
      return createNumberRows(content, layout);
    case 'penControl':
      return createPenControlRows(content, layout);
  }
}
