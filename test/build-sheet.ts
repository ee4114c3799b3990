import { DEFAULT_LAYOUT } from '@/sheet/layout';
import type { SheetDraft } from '@/sheet/sheet';
import type { HanContent } from '@/sheet/sheet-content';

export function buildHanContent(overrides: Partial<HanContent> = {}): HanContent {
  return {
    kind: 'han',
    text: '两 条 哪',
    readings: ['liǎng', 'tiáo', 'nǎ'],
    words: [],
    isVerse: false,
    attribution: null,
    ...overrides,
  };
}

export function buildSheet(overrides: Partial<SheetDraft> = {}): SheetDraft {
  return {
    id: 'sheet-1',
    title: '小蝌蚪找妈妈',
    sourceType: 'textbook',
    sourceRef: '2024-g2-s1-u1-reading-1',
    content: buildHanContent(),
    layout: DEFAULT_LAYOUT,
    ...overrides,
  };
}
