import type { ContentDatabase } from '@/content/content-database';
import { loadFallbackCharacters } from '@/content/sheet-pages';
import { createPdf } from '@/export/create-pdf';
import { applyExercise, createLayout, updateLayout } from '@/sheet/controls/layout-changes';
import { listDictationWords } from '@/sheet/rows/dictation-rows';
import { listHanTokens } from '@/sheet/rows/han-tokens';
import type { SheetDefinition } from '@/sheet/sheet';

import { loadSource } from './load-source';
import type { RenderRequest } from './render-request';

interface RenderItem {
  text: string;
  /** Null for an item that is neither a Han character nor a syllable. */
  pinyin: string | null;
}

interface RenderSummary {
  pageCount: number;
  elapsedMs: number;
  items: RenderItem[];
  removedCharacters: string[];
  fallbackCharacters: string[];
}

function listItems({ content, layout }: SheetDefinition): RenderItem[] {
  switch (content.kind) {
    case 'han':
      return (
        layout.exercise === 'dictation'
          ? listDictationWords(content).flat()
          : listHanTokens(content)
      )
        .filter((token) => token.kind === 'character')
        .map((token) => ({ text: token.character, pinyin: token.reading }));
    case 'pinyin':
      return content.syllables.map((syllable) => ({ text: syllable, pinyin: syllable }));
    case 'english':
    case 'numbers':
      return content.lines.map((text) => ({ text, pinyin: null }));
    case 'penControl':
      return content.patternIds.map((text) => ({ text, pinyin: null }));
  }
}

/** Renders `request` with the app's own code. Throws the reason for a refusal. */
export async function renderSheet(
  database: ContentDatabase,
  request: RenderRequest,
): Promise<{ bytes: Uint8Array; summary: RenderSummary }> {
  const startMs = performance.now();
  const source = await loadSource(database, request);
  const { content, removedCharacters = [] } = source;
  const exercise =
    request.layout.exercise ?? (request.sourceType === 'classic' ? 'passage' : 'drill');
  const defaults = applyExercise(
    createLayout(content, {}),
    content.kind === 'han' ? exercise : 'drill',
  );
  const sheet = {
    title: request.title ?? source.title,
    content,
    layout: updateLayout(defaults, request.layout),
  };

  const result = await createPdf(database, [sheet], { title: sheet.title });
  if (result.status === 'tooManyPages')
    throw new Error('Too much text — split into several sheets.');
  const summary = {
    pageCount: result.pageCount,
    elapsedMs: Math.round(performance.now() - startMs),
    items: listItems(sheet),
    removedCharacters,
    fallbackCharacters: await loadFallbackCharacters(database, sheet),
  };
  return { bytes: result.bytes, summary };
}
