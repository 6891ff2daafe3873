import AxeBuilder from '@axe-core/playwright';

import { expect } from './fixtures';
import { defineScenarioTests } from './scenarios/defineScenarioTests';

defineScenarioTests('passes axe', async (page, stateName) => {
  const axe = new AxeBuilder({ page });
  // The dark scheme changes only colors.
  const { violations } = await (
    stateName.endsWith('-dark')
      ? axe.withRules(['color-contrast', 'link-in-text-block'])
      : axe
  ).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
  expect.soft(findings, stateName).toEqual([]);

  const overflowPx = await page.evaluate(
    () => document.documentElement.scrollWidth - window.innerWidth,
  );
  expect
    .soft(overflowPx, `horizontal overflow of ${stateName}`)
    .toBeLessThanOrEqual(0);
});
