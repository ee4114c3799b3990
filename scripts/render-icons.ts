import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import { z } from 'zod';

import { findChromiumPath } from './chromium/find-chromium-path';

const VERMILION = '#B93A2B';
const PAPER = '#FAF6EE';
const STROKE_DATA_PATH = 'node_modules/hanzi-writer-data/习.json';
/** The optical centre of 习 in the stroke data, whose em is 1024 units with y pointing up. */
const GLYPH_CENTER = { x: 503, y: 398 };

interface Icon {
  fileName: string;
  sizePx: number;
  /** SVG elements in a 1024-unit square whose origin is its centre. */
  body: string;
}

function drawGlyph(strokes: string[], color: string): string {
  // The outline thickens the brush strokes, so that their tips stay visible at 29 pt.
  return `<g transform="scale(0.82 -0.82) translate(${-GLYPH_CENTER.x} ${-GLYPH_CENTER.y})"
    fill="${color}" stroke="${color}" stroke-width="16" stroke-linejoin="round">
    ${strokes.map((stroke) => `<path d="${stroke}"/>`).join('')}</g>`;
}

/** Draws the dashed guides of a field grid (田字格) from the centre to `extent`. */
function drawGuides(extent: number): string {
  return `<path d="M0 0H${extent}M0 0H${-extent}M0 0V${extent}M0 0V${-extent}"
    stroke="${PAPER}" stroke-opacity="0.35" stroke-width="8"
    stroke-dasharray="36 28" stroke-dashoffset="18"/>`;
}

/** Draws the border of the seal, which forms a field grid with the guides. */
function drawFieldGrid(): string {
  return `<rect x="-410" y="-410" width="820" height="820" rx="128" fill="none"
    stroke="${PAPER}" stroke-width="16"/>${drawGuides(402)}`;
}

function drawSealFace(color: string, radius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${color}"/>`;
}

function listIcons(strokes: string[]): Icon[] {
  const glyph = drawGlyph(strokes, PAPER);
  // Android 12 crops the splash image to a circle, which the scaled seal fits inside.
  const drawSplash = (color: string): string =>
    `<g transform="rotate(-5) scale(0.72)">${drawSealFace(color, 220)}${drawFieldGrid()}${glyph}</g>`;
  // A launcher shows the central 72 of an adaptive icon's 108 dp, often as a circle.
  const adaptiveTransform = 'scale(0.64)';
  return [
    {
      fileName: 'icon.png',
      sizePx: 1024,
      body: drawSealFace(VERMILION, 0) + drawFieldGrid() + glyph,
    },
    {
      fileName: 'adaptive-icon-foreground.png',
      sizePx: 1024,
      body: `<g transform="${adaptiveTransform}">${drawGuides(800)}${glyph}</g>`,
    },
    {
      fileName: 'adaptive-icon-monochrome.png',
      sizePx: 1024,
      body: `<g transform="${adaptiveTransform}">${drawGlyph(strokes, '#000000')}</g>`,
    },
    { fileName: 'splash-light.png', sizePx: 1024, body: drawSplash(VERMILION) },
    { fileName: 'splash-dark.png', sizePx: 1024, body: drawSplash('#CF4A39') },
    {
      fileName: 'favicon.png',
      sizePx: 96,
      body: `${drawSealFace(VERMILION, 200)}<g transform="scale(1.2)">${glyph}</g>`,
    },
  ];
}

async function renderIcons(): Promise<void> {
  const { strokes } = z
    .object({ strokes: z.array(z.string()) })
    .parse(JSON.parse(await readFile(STROKE_DATA_PATH, 'utf8')));
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { fileName, sizePx, body } of listIcons(strokes)) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(
        `<svg viewBox="-512 -512 1024 1024" style="position: fixed; inset: 0">${body}</svg>`,
      );
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
