import { defineTours } from '../website/tours/defineTours';

defineTours('website screenshots', async (page, stateName) => {
  await page.screenshot({
    path: `screenshots/website/${stateName}.png`,
    // A dialog is placed in the viewport, and a list may be hundreds of rows long.
    fullPage: (await page.locator('dialog, table').count()) === 0,
  });
});
