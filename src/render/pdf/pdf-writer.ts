import { PDFDocument, PDFName, PrintScaling, type PDFRef } from '@cantoo/pdf-lib';
import { round } from 'es-toolkit';

import type { Outline } from '@/sheet/glyph';
import type { Page } from '@/sheet/page/page';

import { encodePdfPath, type PaintOperator } from './encode-pdf-path';
import { listPdfTokens, POINTS_PER_MM } from './list-pdf-tokens';
import { PlainStream } from './plain-stream';
import { createTokenEncoder } from './token-encoder';

const APP_NAME = '习字帖 Handwriting Practice';
/** The box, in outline units, encloses a glyph on its baseline and the widest row of cells. */
const FORM_ENTRIES = ['/Subtype/Form/BBox[-2048 -2048 20480 2048]'];
const OBJECTS_PER_TICK = 4000;

interface PdfWriter {
  addPage(page: Page): void;
  save(): Promise<Uint8Array>;
}

interface Form {
  name: PDFName;
  ref: PDFRef;
  invocation: string;
  /** The last page whose resources list the form. */
  pageIndex: number | null;
}

/**
 * Each outline is written once, as a colourless form XObject that every use refers to. That keeps
 * the file small enough to leave uncompressed.
 */
export async function createPdfWriter(title: string): Promise<PdfWriter> {
  const document = await PDFDocument.create();
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator(APP_NAME);
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const { context } = document;
  const encodeTokens = createTokenEncoder();
  const formEntries = encodeTokens(FORM_ENTRIES);
  const forms = { f: new WeakMap<Outline, Form>(), S: new WeakMap<Outline, Form>() };

  function registerForm(outline: Outline, paintOperator: PaintOperator): Form {
    const ref = context.register(
      new PlainStream(encodePdfPath(outline, paintOperator), formEntries),
    );
    const name = PDFName.of(ref.objectNumber.toString(36));
    const form = { name, ref, invocation: `${name.asString()} Do`, pageIndex: null };
    forms[paintOperator].set(outline, form);
    return form;
  }

  function addPage(page: Page): void {
    const pageIndex = document.getPageCount();
    const pageForms = context.obj({});
    const tokens = listPdfTokens(page, (outline, paintOperator) => {
      const form = forms[paintOperator].get(outline) ?? registerForm(outline, paintOperator);
      if (form.pageIndex !== pageIndex) pageForms.set(form.name, form.ref);
      form.pageIndex = pageIndex;
      return form.invocation;
    });
    const { node } = document.addPage([
      round(page.widthMm * POINTS_PER_MM, 2),
      round(page.heightMm * POINTS_PER_MM, 2),
    ]);
    node.set(PDFName.Resources, context.obj({ XObject: pageForms }));
    node.set(PDFName.Contents, context.register(new PlainStream(encodeTokens(tokens))));
  }

  return {
    addPage,
    save: () => document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
  };
}
