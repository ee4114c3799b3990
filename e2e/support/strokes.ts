import { getStrokeData } from '@/content/stroke-data';
import { BOARD_MARGIN, BOARD_UNITS } from '@/features/stroke-order/board/board-geometry';

import { openContentDatabase } from '../../scripts/content/open-content-database';

let contentDatabase;

export async function getMedians(character) {
  contentDatabase ??= await openContentDatabase();
  return (await getStrokeData(contentDatabase, character)).medians;
}

/** Returns real touch input for the tracing canvas on `page`. Points are in em-box units. */
export async function createTouchscreen(page) {
  const canvas = page.locator('[role=img]').filter({ has: page.getByTestId('ink') });
  const session = await page.context().newCDPSession(page);
  await canvas.waitFor();
  const box = await canvas.boundingBox();
  const touches = new Map();

  function dispatchTouch(type, touchPoints) {
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  function updateTouch(type, id, [x, y]) {
    const scale = box.width / BOARD_UNITS;
    touches.set(id, {
      id,
      x: box.x + (x + BOARD_MARGIN) * scale,
      y: box.y + (y + BOARD_MARGIN) * scale,
    });
    return dispatchTouch(type, [...touches.values()]);
  }

  /** Puts finger `id` on the first of `points`, and moves it along the others. */
  async function startTouch(points, id = 0) {
    await updateTouch('touchStart', id, points[0]);
    await moveTouch(points.slice(1), id);
  }

  async function moveTouch(points, id = 0) {
    for (const point of points) await updateTouch('touchMove', id, point);
  }

  async function endTouch(id = 0) {
    await dispatchTouch('touchEnd', [touches.get(id)]);
    touches.delete(id);
  }

  async function cancelTouches() {
    await dispatchTouch('touchCancel', []);
    touches.clear();
  }

  async function drawStrokes(...strokes) {
    for (const points of strokes) {
      await startTouch(points);
      await endTouch();
    }
  }

  return { startTouch, moveTouch, endTouch, cancelTouches, drawStrokes };
}
