import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';

const NARROW = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };

async function resize(page: Page, size: typeof PHONE) {
  await page.setViewportSize(size);
  // One frame reports the new layout to the app, and the next draws what it made of it.
  await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
}

/** Text and controls that pass the screen's sides, other than in a map or a row made to scroll. */
function overflowing(page: Page) {
  return page.evaluate(() => {
    const slides = (node: Element | null): boolean =>
      node !== null &&
      (node.role === 'application' ||
        (getComputedStyle(node).overflowX === 'auto' && getComputedStyle(node).overflowY === 'hidden') ||
        slides(node.parentElement));
    return [...document.querySelectorAll('html, [dir=auto], button, input, textarea, [role=radio]')]
      .filter((node) => {
        const { left, right, width } = node.getBoundingClientRect();
        return width > 0 && (left < -1 || right > innerWidth + 1) && !slides(node);
      })
      .map((node) => node.ariaLabel ?? node.textContent);
  });
}

async function seriousFaults(page: Page) {
  // The content security policy refuses a script tag.
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Checks the screen that shows `sign`. Saves it at three widths if SCREENSHOTS names a folder. */
export async function inspect(page: Page, name: string, sign: string | RegExp | Locator) {
  const shown = typeof sign === 'string' || sign instanceof RegExp ? page.getByText(sign) : sign;
  await expect(shown.filter({ visible: true }).first()).toBeVisible();
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    for (const size of [TABLET, PHONE, NARROW]) {
      await resize(page, size);
      await page.screenshot({ path: join(folder, `${size.width}`, `${name}.png`), animations: 'disabled' });
    }
  }
  await resize(page, NARROW);
  // Colours are measured once fades have ended.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((it) => it.playState !== 'running' || it.effect?.getTiming().iterations === Infinity),
  );
  await expect.poll(() => overflowing(page), `${name} fits ${NARROW.width} points`).toEqual([]);
  expect.soft(await seriousFaults(page), `${name} is accessible`).toEqual([]);
  await resize(page, PHONE);
}
