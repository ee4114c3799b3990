import AxeBuilder from '@axe-core/playwright';

import { listScenes } from './support/list-scenes';
import { expect, test } from './support/test';
import { createTranslator } from './support/translator';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

async function listWcagViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // Class names follow the scheme at once, but `useColors` only on the next frame's media event.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard focus on a scroll container concerns browsers only.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimum) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimum)
          .map((control) => `small target: ${control.getAttribute('aria-label')}`),
      MIN_TARGET_SIZE,
    );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scene of listScenes()) {
  test(`${scene.name} has no accessibility violation`, async ({ page }) => {
    await scene.open(page, await createTranslator('en'));

    const violations = [
      ...(await listWcagViolations(page, 'light')),
      ...(await listWcagViolations(page, 'dark')),
      ...(await listSmallTargets(page)),
    ];

    expect(violations).toEqual([]);
  });
}
