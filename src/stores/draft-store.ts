import { create } from 'zustand';

import type { SheetDraft } from '@/sheet/sheet';

/** The sheet that the Layout editor is changing. */
export const useDraftStore = create<{ draft: SheetDraft | null }>(() => ({ draft: null }));
