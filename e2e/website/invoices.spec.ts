import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';

test('an invoice shows its waiting fee beside the time waited', async ({
  website,
  createInvoice,
}) => {
  const { number } = await createInvoice();
  await website.open(`/invoices?q=${number}`);

  await website.getRow(number).click();

  await expect(website.getCard('Charges')).toContainText(
    /10 min × \$0\.50.*\$105\.00/,
  );
  await expect(website.getCard('Trip')).toContainText('25 min');
});

test('a dispute needs a reason', async ({ website, createInvoice }) => {
  await website.open(`/invoices/${(await createInvoice()).id}`);

  await website.getButton('Dispute').click();
  await website.getButton('Dispute invoice').click();

  await expect(website.getField('Reason')).toHaveAccessibleDescription(
    'Give a reason.',
  );
});

test('a disputed invoice can still be accepted', async ({
  website,
  createInvoice,
}) => {
  await website.open(`/invoices/${(await createInvoice()).id}`);
  await website.getButton('Dispute').click();
  await website.submitDialog('Dispute invoice', {
    Reason: 'The driver came early.',
  });
  await expect(website.getCard('Charges')).toContainText(
    'The driver came early.',
  );

  await website.getButton('Accept').click();
  await website.submitDialog('Accept $105.00');

  await expect(
    website.page.getByText('Accepted', { exact: true }),
  ).toBeVisible();
});

test('the export holds only the filtered invoices', async ({
  website,
  page,
  createInvoice,
}) => {
  const { number } = await createInvoice();
  await website.open(`/invoices?q=${number}`);

  const download = page.waitForEvent('download');
  await website.getButton('Export CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/INV-\d+-\d+/g)).toEqual([number]);
});

test('an invoice’s timeline flags an early arrival', async ({
  website,
  createInvoice,
}) => {
  await website.open(`/invoices/${(await createInvoice()).id}`);

  await expect(website.getCard('Timeline')).toContainText(
    /Arrived at pickup4\d min early/,
  );
});
