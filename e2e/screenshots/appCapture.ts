import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test as base } from '../app/fixtures';
import { PHONE_VIEWPORT } from '../support/preview';

export { expect };

const OUTPUT_DIRECTORY = 'screenshots/app';
const TEST_TIMEOUT_MS = 240_000;
/** Longer than a stack transition and a sheet's entrance. */
const TRANSITION_WAIT_MS = 450;
const LAYOUT_WAIT_MS = 120;

const ACCESSIBILITY_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'nested-interactive',
  'role-img-alt',
  'select-name',
];

interface Variant {
  width: number;
  height: number;
  theme: 'light' | 'dark';
  language: 'en' | 'es';
  textScale: number;
}

const DEFAULT_VARIANT: Variant = {
  ...PHONE_VIEWPORT,
  theme: 'light',
  language: 'en',
  textScale: 1,
};

const VARIANTS: Record<string, Partial<Variant>> = {
  light: {},
  dark: { theme: 'dark' },
  'spanish-320': { width: 320, height: 680, language: 'es' },
  'spanish-dark-430': {
    width: 430,
    height: 932,
    language: 'es',
    theme: 'dark',
  },
  'large-text': { textScale: 2 },
};

async function applyVariant(page: Page, overrides: Partial<Variant>) {
  const { width, height, ...settings } = {
    ...DEFAULT_VARIANT,
    ...overrides,
  };
  await page.setViewportSize({ width, height });
  await page.evaluate(({ theme, language, textScale }) => {
    window.previewControls.settingsStore.setState({ theme, language });
    window.previewControls.device.setState({ textScale });
  }, settings);
  await page.waitForTimeout(LAYOUT_WAIT_MS);
}

function scrollToEnd(page: Page) {
  return page.evaluate(() =>
    document.querySelectorAll('div').forEach(element => {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }),
  );
}

async function findUnlabelledControls(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
}

/** Returns the texts that are truncated or that cross a side of the screen. */
function findClippedTexts(page: Page): Promise<string[]> {
  return page.locator('[dir="auto"]').evaluateAll(elements =>
    elements
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const isClipped =
          left < 0 ||
          right > window.innerWidth ||
          element.scrollWidth > element.clientWidth + 1;
        return (
          isClipped && !element.closest('[aria-hidden="true"], input, textarea')
        );
      })
      .map(element => element.textContent ?? ''),
  );
}

interface Fixtures {
  /** Checks the current state in every variant, and saves it as `<variant>/<name>.png`. */
  capture(name: string, options?: { isScrolledToEnd?: boolean }): Promise<void>;
}

export const test = base.extend<Fixtures>({
  hasStatusBar: true,

  async capture({ page }, provide, testInfo) {
    testInfo.setTimeout(TEST_TIMEOUT_MS);
    await provide(async (name, { isScrolledToEnd } = {}) => {
      await page.waitForTimeout(TRANSITION_WAIT_MS);
      for (const [directory, variant] of Object.entries(VARIANTS)) {
        await applyVariant(page, variant);
        if (isScrolledToEnd) {
          await scrollToEnd(page);
        }
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${directory}/${name}.png`,
        });
        expect
          .soft(await findClippedTexts(page), `${directory}/${name}`)
          .toEqual([]);
      }
      await applyVariant(page, DEFAULT_VARIANT);
      expect.soft(await findUnlabelledControls(page), name).toEqual([]);
    });
  },
});
