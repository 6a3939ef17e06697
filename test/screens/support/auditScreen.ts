import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { findClippedTexts, scaleText } from './pageScripts';

const PHONE = { name: '390', width: 390, height: 844, textScale: 1, isScannedByAxe: true };
const LAYOUTS = [
  PHONE,
  { name: '320', width: 320, height: 640, textScale: 1 },
  { name: '390-large-text', width: 390, height: 844, textScale: 1.6 },
  { name: '1280', width: 1280, height: 760, textScale: 1, isScannedByAxe: true },
];

async function applyLayout(page, { width, height, textScale }) {
  await page.evaluate(scaleText, 1);
  await page.setViewportSize({ width, height });
  // A resize is rendered in one frame, and its `onLayout` callbacks in the next.
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 })),
  );
  await page.evaluate(scaleText, textScale);
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/**
 * Checks what `page` shows for clipped text and accessibility violations in each layout, then restores
 * the phone's. With `SCREENSHOT_DIRECTORY` set, it also saves `<screenName>-<layout>.png` there.
 */
export async function auditScreen(page, screenName: string) {
  for (const layout of LAYOUTS) {
    const label = `${screenName}-${layout.name}`;
    await applyLayout(page, layout);
    await expect
      .configure({ soft: true })
      .poll(() => page.evaluate(findClippedTexts), {
        message: `clipped in ${label}`,
        timeout: 2_000,
      })
      .toEqual([]);
    if (layout.isScannedByAxe) expect.soft(await findSeriousViolations(page), label).toEqual([]);
    if (process.env.SCREENSHOT_DIRECTORY)
      await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY, `${label}.png`) });
  }
  await applyLayout(page, PHONE);
}
