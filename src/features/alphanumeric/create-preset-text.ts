import { ALPHABET_TEXT, createNumbersPreset, PINYIN_PRESET_TEXTS } from '@/sheet/parse/presets';
import type { PresetId } from '@/stores/alphanumeric-store';

/** Returns the text that the field shows for `presetId`. Each call generates new sums. */
export function createPresetText(presetId: PresetId): string {
  switch (presetId) {
    case 'initials':
    case 'finals':
    case 'wholeSyllables':
      return PINYIN_PRESET_TEXTS[presetId];
    case 'alphabet':
      return ALPHABET_TEXT;
    default:
      return createNumbersPreset(presetId, Math.random)
        .lines.map((line) => line.replace(/[ =]/g, ''))
        .join('  ');
  }
}
