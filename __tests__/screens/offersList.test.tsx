import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';
import { MINUTE_MS } from '../../src/utils/time';
import { type Handler, createRefusalHandler } from '../support/fakeServer';
import { buildOffer, buildPage, getTimeIn } from '../support/fixtures';
import { createFakeServer } from '../support/testServices';
import { pressButton, renderApp, flushUpdates, waitSeconds } from './renderApp';

// Every text in the app renders through AppText, so its calls count all re-renders.
jest.mock('../../src/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/AppText').AppText),
}));

const VIEWPORT = { width: 390, height: 600 };
const ROW_HEIGHT = 220;

function buildOffers(count: number) {
  return Array.from({ length: count }, (_value, index) =>
    buildOffer({ appointmentId: String(index) }),
  );
}

function renderOffers(getPage: Handler) {
  const server = createFakeServer();
  server.on('GET /offers', getPage);
  return renderApp({ server });
}

function getRows() {
  return screen.getAllByTestId(/^offer-/);
}

/** Reports the sizes that the native list would measure. */
async function layOutList(rowCount: number) {
  const list = screen.getByTestId('offers-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', VIEWPORT.width, rowCount * ROW_HEIGHT);
  getRows().forEach((row, index) =>
    fireEvent(row, 'layout', {
      nativeEvent: { layout: { y: index * ROW_HEIGHT, height: ROW_HEIGHT } },
    }),
  );
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 0 },
      contentSize: { ...VIEWPORT, height: rowCount * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT,
    },
  });
  await waitSeconds(1);
}

test('of 1,000 offers, only the rows within three screens render', async () => {
  await renderOffers(() => buildPage(buildOffers(1000)));

  await layOutList(1000);

  const rowCountOfThreeScreens = Math.ceil((3 * VIEWPORT.height) / ROW_HEIGHT);
  expect(getRows()).toHaveLength(rowCountOfThreeScreens);
});

test('a countdown tick re-renders only its own chip', async () => {
  const closingSoon = buildOffer({ bidDeadline: getTimeIn(10 * MINUTE_MS) });
  await renderOffers(() => buildPage([closingSoon, ...buildOffers(999)]));
  await waitSeconds(2);
  jest.mocked(AppText).mockClear();

  await waitSeconds(1);

  const renderedTexts = jest
    .mocked(AppText)
    .mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['9:57 left']);
});

test('reaching the end of the list loads the next page', async () => {
  const [first, second] = buildOffers(2);
  await renderOffers(({ query }) =>
    query.cursor ? buildPage([second]) : buildPage([first], 'page-2'),
  );

  await layOutList(1);
  await layOutList(2);

  expect(screen.getByTestId('offer-1')).toBeOnTheScreen();
});

test('pulling the list down shows a new offer', async () => {
  const { server } = await renderOffers(() => buildPage([]));
  server.on('GET /offers', () => buildPage(buildOffers(1)));

  const { refreshControl } = screen.getByTestId('offers-list').props;
  await act(() => refreshControl.props.onRefresh());
  await flushUpdates();

  expect(screen.getByTestId('offer-0')).toBeOnTheScreen();
});

test('an empty list shows the empty state', async () => {
  await renderOffers(() => buildPage([]));

  expect(screen.getByText('No open offers right now.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { server } = await renderOffers(
    createRefusalHandler(429, 'rate_limited'),
  );
  server.on('GET /offers', () => buildPage(buildOffers(1)));

  await pressButton('Try again');

  expect(screen.getByTestId('offer-0')).toBeOnTheScreen();
});

test('offline, the cached list stays under a banner with its time', async () => {
  const app = await renderOffers(() => buildPage(buildOffers(1)));

  await act(() => app.setOnline(false));

  expect(screen.getByText(/^You're offline. Last updated/)).toBeOnTheScreen();
  expect(screen.getByTestId('offer-0')).toBeOnTheScreen();
});
