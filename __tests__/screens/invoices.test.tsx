import { screen } from '@testing-library/react-native';

import type { InvoiceDetail } from '../../src/types/api';
import { buildInvoice, buildPage } from '../support/fixtures';
import { createFakeServer } from '../support/testServices';
import { pressCard, pressTab, renderApp } from './renderApp';

async function openInvoices(invoice: InvoiceDetail) {
  const server = createFakeServer();
  server.on('GET /invoices', () => buildPage([invoice]));
  server.on(`GET /invoices/${invoice.id}`, () => invoice);
  server.on('GET /invoice-totals', () => ({
    submittedCents: 1100,
    acceptedCents: 2200,
    disputedCents: 3300,
  }));
  await renderApp({ server });
  await pressTab('Invoices');
}

test('an empty list shows the empty state', async () => {
  await renderApp();

  await pressTab('Invoices');

  expect(
    screen.getByText('Invoices appear after completed trips.'),
  ).toBeOnTheScreen();
});

test.each(['$11.00', '$22.00', '$33.00'])(
  'the list shows the status total %s',
  async total => {
    await openInvoices(buildInvoice());

    expect(screen.getByText(total)).toBeOnTheScreen();
  },
);

test('a no-show line names the bid that it halves', async () => {
  const invoice = buildInvoice({
    lines: [{ kind: 'no_show', label: 'No-show', qty: 1, unitCents: 5000 }],
  });
  await openInvoices(invoice);

  await pressCard(`invoice-${invoice.id}`);

  expect(screen.getByText('Half of the $100.00 bid')).toBeOnTheScreen();
});
