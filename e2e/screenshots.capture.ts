import { listScenes } from './support/list-scenes';
import { test } from './support/test';
import { createTranslator } from './support/translator';

const OUTPUT_DIRECTORY = 'build/screenshots';
const LOCALES = { 'zh-Hans': 'zh-CN', en: 'en-US' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];
/** Time for layout events, glyph queries and transitions after a change of viewport or theme. */
const SETTLE_DELAY_MS = 400;

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale, deviceScaleFactor: 2 });

    for (const scene of listScenes()) {
      test(scene.name, async ({ page }) => {
        await scene.open(page, await createTranslator(language));
        for (const viewport of VIEWPORTS) {
          await page.setViewportSize(viewport);
          // Chromium drops a colour scheme event if a render reads the media query before it fires.
          await page.waitForTimeout(SETTLE_DELAY_MS);
          for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_DELAY_MS);
            const fileName = `${scene.name}.${viewport.width}.${language}.${colorScheme}.png`;
            await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
          }
        }
      });
    }
  });
}
