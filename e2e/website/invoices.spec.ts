import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';

test('an invoice shows its waiting fee beside the time waited', async ({
  site,
  createInvoice,
}) => {
  const { number } = await createInvoice();
  await site.open(`/invoices?q=${number}`);

  await site.getRow(number).click();

  await expect(site.getCard('Charges')).toContainText(
    /10 min × \$0\.50.*\$105\.00/,
  );
  await expect(site.getCard('Trip')).toContainText('25 min');
});

test('a dispute needs a reason', async ({ site, createInvoice }) => {
  await site.open(`/invoices/${(await createInvoice()).id}`);

  await site.getButton('Dispute').click();
  await site.getButton('Dispute invoice').click();

  await expect(site.getField('Reason')).toHaveAccessibleDescription(
    'Give a reason.',
  );
});

test('a disputed invoice can still be accepted', async ({
  site,
  createInvoice,
}) => {
  await site.open(`/invoices/${(await createInvoice()).id}`);
  await site.getButton('Dispute').click();
  await site.submitDialog('Dispute invoice', {
    Reason: 'The driver came early.',
  });
  await expect(site.getCard('Charges')).toContainText('The driver came early.');

  await site.getButton('Accept').click();
  await site.submitDialog('Accept $105.00');

  await expect(site.page.getByText('Accepted', { exact: true })).toBeVisible();
});

test('the export holds only the filtered invoices', async ({
  site,
  page,
  createInvoice,
}) => {
  const { number } = await createInvoice();
  await site.open(`/invoices?q=${number}`);

  const download = page.waitForEvent('download');
  await site.getButton('Export CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/INV-\d+-\d+/g)).toEqual([number]);
});
