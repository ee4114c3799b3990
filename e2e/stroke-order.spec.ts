import { getButton, navigateBack } from './support/app';
import { createTouchscreen, getMedians } from './support/strokes';
import { expect, test } from './support/test';

const RED = '#D9483B';
const GREEN = '#2E7D4F';
const PALM = [[960, 960]];

function getCounter(page) {
  return page.getByRole('progressbar', { name: /^Stroke/ });
}

/** Samples the painted stroke on every frame. Call it before the painting starts. */
function recordPainting(page) {
  return page.evaluate(() => {
    window.paintedStrokes = [];
    (function sampleFrame() {
      const path = document.querySelector('[data-testid=painted-stroke]');
      const remainingLength = Number(path?.getAttribute('stroke-dashoffset'));
      const fullLength = parseFloat(path?.getAttribute('stroke-dasharray'));
      if (remainingLength > 0 && remainingLength < fullLength) {
        // The first point of the path lies before the stroke; the second starts its median.
        window.paintedStrokes.push(path.getAttribute('d').split('L')[1]);
      }
      requestAnimationFrame(sampleFrame);
    })();
  });
}

/** Returns the first point of each stroke that was seen partly painted, in order. */
function listPaintedStrokes(page) {
  return page.evaluate(() => [...new Set(window.paintedStrokes)]);
}

/** Polls on every frame, because the flash fades within a second. */
function waitForOpaqueFlash(page) {
  return page.waitForFunction(() => {
    const flash = document.querySelector('[data-testid=miss-flash]');
    return flash && Number(getComputedStyle(flash).opacity) > 0.9;
  });
}

async function openTrace(page, character) {
  await page.goto(`/trace?character=${character}`);
  return { touchscreen: await createTouchscreen(page), medians: await getMedians(character) };
}

test('acceptance 6: the five strokes of 永 animate in order and the counter reaches 5/5', async ({
  page,
}) => {
  await page.goto('/stroke-order');
  await page.getByRole('searchbox').waitFor();
  await recordPainting(page);

  await page.getByRole('searchbox').fill('永');

  await getButton(page, 'Play').waitFor();
  await expect(getCounter(page)).toHaveText('5/5 strokes');
  expect(await listPaintedStrokes(page)).toEqual([
    '428 76',
    '309 321',
    '110 509',
    '725 279',
    '532 459',
  ]);
});

test('with reduce-motion, Play paints the corrected order of 肠 stroke by stroke', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/stroke-order?character=肠');
  await getButton(page, 'Play').waitFor();
  await recordPainting(page);

  await getButton(page, 'Play').click();

  await getButton(page, 'Pause').waitFor();
  await getButton(page, 'Play').waitFor();
  expect(await listPaintedStrokes(page)).toEqual([
    '166 191',
    '231 200',
    '237 409',
    '213 547',
    '452 214',
    '557 473',
    '686 444',
  ]);
});

test('acceptance 7: the first stroke in the wrong direction flashes red and counts 1 miss', async ({
  page,
}) => {
  const { touchscreen, medians } = await openTrace(page, '永');

  await Promise.all([waitForOpaqueFlash(page), touchscreen.drawStrokes([...medians[0]].reverse())]);

  await expect(page.getByTestId('miss-flash').locator('path')).toHaveAttribute('stroke', RED);
  await expect(page.getByText('1 miss', { exact: true })).toBeVisible();
  await expect(page.getByText('Wrong direction')).toBeVisible();
  await expect(page.getByTestId('miss-flash')).toHaveCSS('opacity', '0');
});

test('永, found by pinyin and traced to the end, is in the Practice log once', async ({ page }) => {
  await page.goto('/practice-log');
  await getButton(page, 'Trace a character').click();
  await page.getByRole('searchbox').fill('yong3');
  await page.getByText('Tap a character').waitFor();
  await getButton(page, '永 yǒng').click();
  await getButton(page, 'Trace').click();
  const medians = await getMedians('永');

  await (await createTouchscreen(page)).drawStrokes(medians[0], [[500, 500]], ...medians.slice(1));

  await expect(page.getByText('4 of 5 strokes correct')).toBeVisible();
  await expect(page.getByText('Take another look at stroke 2.')).toBeVisible();
  await navigateBack(page, 3);
  await expect(getButton(page, /^永, 4 \/ 5 .*1 try/)).toBeVisible();
});

test('three strokes in the wrong order show the hint and allow a skip, on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { touchscreen, medians } = await openTrace(page, '青');

  await touchscreen.drawStrokes(medians[1], medians[1]);
  await expect(page.getByText('Wrong order')).toBeVisible();
  await expect(getButton(page, 'Skip')).toBeDisabled();
  await touchscreen.drawStrokes(medians[1]);
  await expect(page.getByTestId('stroke-hint')).toBeVisible();
  await expect(page.getByLabel('Tracing canvas for 青')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Skip').click();

  await expect(getCounter(page)).toHaveText('2/8 strokes');
  await expect(page.getByTestId('stroke-hint')).toBeHidden();
});

test('a cancelled touch, a second finger and a resting palm are not misses', async ({ page }) => {
  const { touchscreen, medians } = await openTrace(page, '永');

  await touchscreen.startTouch(medians[3]);
  await touchscreen.cancelTouches();
  await expect(page.getByTestId('ink')).toHaveAttribute('d', '');

  await touchscreen.startTouch(medians[0].slice(0, 2));
  await touchscreen.startTouch(PALM, 1);
  await touchscreen.endTouch(1);
  await touchscreen.moveTouch(medians[0].slice(2));
  await touchscreen.endTouch();

  await touchscreen.startTouch(PALM, 1);
  await touchscreen.drawStrokes(medians[1]);
  await touchscreen.endTouch(1);
  await touchscreen.drawStrokes(medians[2]);

  await expect(getCounter(page)).toHaveText('4/5 strokes');
  await expect(page.getByText('0 misses')).toBeVisible();
  await expect(page.getByTestId('strokes:success')).toBeVisible();
  await expect(page.getByTestId('strokes:success')).toHaveAttribute('fill', GREEN);
});

test('a character chosen from pasted text is listed as recently viewed', async ({ page }) => {
  await page.goto('/stroke-order');

  await page.getByRole('searchbox').fill('春眠，春晓');
  await getButton(page, '眠 mián').click();
  await getCounter(page).waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();

  await expect(page.getByRole('heading', { name: 'Recently viewed' })).toBeVisible();
  await expect(getButton(page, '眠 mián')).toBeVisible();
});
