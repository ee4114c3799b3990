import { PDFDocument, PDFName, PrintScaling, type PDFRef } from '@cantoo/pdf-lib';
import { round } from 'es-toolkit';

import type { Outline } from '@/sheet/glyph';
import type { Page } from '@/sheet/page/page';

import { outlineToPdfPath } from './outline-to-pdf-path';
import { pageToPdfContent, POINTS_PER_MM, type PaintOperator } from './page-to-pdf-content';

const APP_NAME = '习字帖 Handwriting Practice';
/** In outline units. It encloses a glyph on its baseline and the widest row of cells. */
const FORM_BOUNDING_BOX = [-2048, -2048, 20480, 2048];
const OBJECTS_PER_TICK = 1000;

export interface PdfWriter {
  addPage(page: Page): void;
  save(): Promise<Uint8Array>;
}

interface Form {
  name: PDFName;
  ref: PDFRef;
}

/** Each outline is written once, as a colourless form XObject that every use refers to. */
export async function createPdfWriter(title: string): Promise<PdfWriter> {
  const document = await PDFDocument.create();
  document.setTitle(title, { showInWindowTitleBar: true });
  document.setCreator(APP_NAME);
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const { context } = document;
  const boundingBox = context.register(context.obj(FORM_BOUNDING_BOX));
  const forms = { f: new WeakMap<Outline, Form>(), S: new WeakMap<Outline, Form>() };

  function registerForm(outline: Outline, paintOperator: PaintOperator): Form {
    const content = `${outlineToPdfPath(outline)} ${paintOperator}`;
    const ref = context.register(context.stream(content, { Subtype: 'Form', BBox: boundingBox }));
    const form = { name: PDFName.of(ref.objectNumber.toString(36)), ref };
    forms[paintOperator].set(outline, form);
    return form;
  }

  function addPage(page: Page): void {
    const pageForms = context.obj({});
    const content = pageToPdfContent(page, (outline, paintOperator) => {
      const form = forms[paintOperator].get(outline) ?? registerForm(outline, paintOperator);
      pageForms.set(form.name, form.ref);
      return form.name.asString();
    });
    const { node } = document.addPage([
      round(page.widthMm * POINTS_PER_MM, 2),
      round(page.heightMm * POINTS_PER_MM, 2),
    ]);
    node.set(PDFName.Resources, context.obj({ XObject: pageForms }));
    node.set(PDFName.Contents, context.register(context.stream(content)));
  }

  return {
    addPage,
    save: () => document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
  };
}
