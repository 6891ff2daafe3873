import { defineScenarioTests } from '../website/scenarios/defineScenarioTests';

defineScenarioTests('website screenshots', async (page, stateName) => {
  // A dialog is positioned in the viewport, and a list may be hundreds of rows long.
  const fullPage = (await page.locator('dialog, table').count()) === 0;
  await page.screenshot({
    path: `screenshots/website/${stateName}.png`,
    fullPage,
    // Extends the sticky sidebar to the height of a full-page capture.
    style: fullPage
      ? '.sidebar .sidebar__content { position: static; height: 100%; }'
      : '',
  });
});
