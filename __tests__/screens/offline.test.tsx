import { act, screen } from '@testing-library/react-native';

import type { FullOffer } from '../../src/types/api';
import { MINUTE_MS } from '../../src/utils/time';
import {
  APPOINTMENT_ID,
  buildAssignment,
  buildBid,
  buildOffer,
  buildPage,
} from '../support/fixtures';
import { createFakeServer } from '../support/testServices';
import {
  getButton,
  pressButton,
  pressCard,
  pressTab,
  renderApp,
  flushUpdates,
  waitSeconds,
} from './renderApp';

describe('an offer that was never opened online', () => {
  async function openOfferOffline(overrides?: Partial<FullOffer>) {
    const offer = buildOffer(overrides);
    const server = createFakeServer();
    server.on('GET /offers', () => buildPage([offer]));
    server.on(`GET /offers/${APPOINTMENT_ID}`, () => offer);
    const app = await renderApp({ server });
    await act(() => app.setOnline(false));
    await pressCard(`offer-${APPOINTMENT_ID}`);
    return app;
  }

  test('shows the facts of its list row', async () => {
    await openOfferOffline();

    expect(screen.getByText('Sunnyslope')).toBeOnTheScreen();
  });

  test('disables bidding', async () => {
    await openOfferOffline();

    expect(getButton('Submit bid')).toBeDisabled();
  });

  test('shows the placed bid', async () => {
    await openOfferOffline({ bidStatus: 'placed', bidAmountCents: 12_500 });

    expect(screen.getByText('$125.00')).toBeOnTheScreen();
  });

  test('loads its addresses on reconnect', async () => {
    const app = await openOfferOffline();

    await act(() => app.setOnline(true));
    await flushUpdates();

    expect(screen.getByText('18 Saguaro Lane')).toBeOnTheScreen();
  });

  test('shows its outcome when it is opened from My bids', async () => {
    const offer = buildOffer({ status: 'awarded', bidStatus: 'lost' });
    const server = createFakeServer();
    server.on('GET /bids', () => buildPage([{ ...buildBid(), offer }]));
    const app = await renderApp({ server });
    await act(() => app.setOnline(false));

    await pressTab('My bids');
    await pressCard(`offer-${APPOINTMENT_ID}`);

    expect(screen.getByText('Not selected')).toBeOnTheScreen();
  });
});

describe('an assignment', () => {
  function renderAssignment() {
    const server = createFakeServer();
    server.on('GET /assignments', () => buildPage([buildAssignment()]));
    server.on(`GET /assignments/${APPOINTMENT_ID}`, () => buildAssignment());
    return renderApp({ server });
  }

  async function openAssignment() {
    await pressTab('Assignments');
    await pressCard(`assignment-${APPOINTMENT_ID}`);
  }

  test('can start although its tab was never opened online', async () => {
    const app = await renderAssignment();
    await act(() => app.setOnline(false));

    await openAssignment();

    expect(getButton('Start trip')).toBeEnabled();
  });

  test('is dated by the fetch of its list', async () => {
    const app = await renderAssignment();
    await act(() => app.setOnline(false));
    await pressTab('Assignments');
    const listBannerText = screen.getByText(/Last updated/).props.children;
    jest.setSystemTime(Date.now() + MINUTE_MS);

    await pressCard(`assignment-${APPOINTMENT_ID}`);

    expect(screen.getByText(/Last updated/)).toHaveTextContent(listBannerText);
  });

  test('shows a cancellation that arrived after its detail was closed', async () => {
    const app = await renderAssignment();
    await openAssignment();
    await pressButton('Back');
    await waitSeconds(2);
    app.server.on('GET /assignments', () =>
      buildPage([buildAssignment({ status: 'cancelled' })]),
    );
    await act(() => app.services.queryClient.invalidateQueries());
    await act(() => app.setOnline(false));

    await pressCard(`assignment-${APPOINTMENT_ID}`);

    expect(screen.getByText('Cancelled by the coordinator')).toBeOnTheScreen();
  });
});
