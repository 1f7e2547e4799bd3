import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { listLayoutDefects } from './layout-inspection';

const FAILING_IMPACTS = ['serious', 'critical'];
const WEB_ONLY_RULES = [
  // An app has no document, and so no title.
  'document-title',
  // Concerns scrolling with a browser's Tab and arrow keys. A phone's screen reader scrolls itself.
  'scrollable-region-focusable',
];

// Longer than the longest transition.
const SETTLE_MS = 300;
const MAX_TEXT_SIZE_PX = 64;

/** The conditions in which each screen must work. axe runs once per colour scheme. */
const DISPLAY_MODES = [
  { name: 'light', colorScheme: 'light', runsAxe: true },
  { name: 'dark', colorScheme: 'dark', runsAxe: true },
  { name: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { name: 'large-text', colorScheme: 'light', fontScale: 1.5 },
];

async function listAxeViolations(page) {
  // Injecting axe takes longer than running it, so a page gets its source only once.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? '// Injected.' : undefined;
  // Legacy mode saves a second page, which only documents with frames need.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Returns CSS that scales the inline text sizes, as a phone does. Avatars, which are hidden, opt out. */
function createFontScaleCss(fontScale) {
  const sizes = Array.from({ length: MAX_TEXT_SIZE_PX }, (_, index) => index + 1);
  const createRule = (property, size) =>
    `[style*="${property}: ${size}px"]:not([aria-hidden=true] *) { ${property}: ${size * fontScale}px !important }`;
  const createClassRule = (size) =>
    `[class*="leading-[${size}px]"] { line-height: ${size * fontScale}px !important }`;
  return sizes
    .flatMap((size) => [
      createRule('font-size', size),
      createRule('line-height', size),
      createClassRule(size),
    ])
    .join('');
}

async function applyDisplayMode(page, { colorScheme, viewport, fontScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(
    async ({ css, scale }) => {
      document.adoptedStyleSheets = [await new CSSStyleSheet().replace(css)];
      globalThis.previewOverrides.fontScale = scale;
      visualViewport.dispatchEvent(new Event('resize'));
    },
    { css: fontScale ? createFontScaleCss(fontScale) : '', scale: fontScale },
  );
  await page.waitForTimeout(SETTLE_MS);
  // On a busy machine the last frame of a transition comes late.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/**
 * Checks the current screen in each of DISPLAY_MODES, with soft assertions labelled `screenName`.
 * `onDisplayMode(modeName)` runs while that mode is applied.
 */
export async function expectAccessibleScreen({ page }, screenName, onDisplayMode) {
  const initialMode = { colorScheme: 'light', viewport: page.viewportSize() };
  for (const mode of DISPLAY_MODES) {
    await applyDisplayMode(page, { ...initialMode, ...mode });
    await onDisplayMode?.(mode.name);
    const defects = await page.evaluate(listLayoutDefects);
    if (mode.runsAxe) defects.push(...(await listAxeViolations(page)));
    expect.soft(defects, `Defects of ${screenName}-${mode.name}`).toEqual([]);
  }
  await applyDisplayMode(page, initialMode);
}
