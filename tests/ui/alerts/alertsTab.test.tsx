import { act, fireEvent, screen } from 'expo-router/testing-library';

import { ALERT_PAGE_SOURCE, ALERT_STATUS_SOURCE } from '@/core/alerts/sources';
import { writeCachedData } from '@/core/sources/sourceCache';
import {
  buildAlert,
  buildPushedAlert,
  EMPTY_ALERT_PAGE,
  FIXED_ALERT_PAGE,
  RAIN_ALERT,
} from '@/dev/fakes/records/alerts';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { renderAlerts } from './renderAlerts';

function renderEmptyTab() {
  return renderAlerts('/alerts', ({ sourceLoader }) => sourceLoader.setData(ALERT_PAGE_SOURCE, EMPTY_ALERT_PAGE));
}

function renderFirstOfTwoPages() {
  const firstPage = { ...FIXED_ALERT_PAGE, nextCursor: 7 };
  return renderAlerts('/alerts', ({ sourceLoader }) => sourceLoader.setData(ALERT_PAGE_SOURCE, firstPage));
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('alert-list'), 'endReached');
  await advanceTime();
}

it('says "No alerts yet" for an empty list', async () => {
  await renderEmptyTab();

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

it('does not show a failure as an empty list', async () => {
  await renderAlerts('/alerts', ({ sourceLoader }) => sourceLoader.setFailure(ALERT_PAGE_SOURCE));

  expect(screen.getByText('Couldn’t load your alerts')).toBeOnTheScreen();
});

it('lists alerts newest first under their local day', async () => {
  await renderAlerts('/alerts');

  const texts = screen.getAllByText(/^(Today|Yesterday|Heavy rain|Magnitude)/).map(({ props }) => props.children);

  expect(texts).toEqual(['Today', 'Heavy rain in 30 min', 'Yesterday', 'Magnitude 5.1 earthquake']);
});

it('lists an alert as soon as it is pushed', async () => {
  const { sourceLoader, pushGateway } = await renderEmptyTab();
  sourceLoader.setData(ALERT_PAGE_SOURCE, FIXED_ALERT_PAGE);

  await act(() => pushGateway.sendAlerts(buildPushedAlert(RAIN_ALERT)));
  await advanceTime();

  expect(screen.getByRole('button', { name: /^Heavy rain in 30 min, 6:00\sAM, unread/ })).toBeOnTheScreen();
});

it('lowers the badge when an alert is read offline', async () => {
  await renderAlerts('/alerts', ({ http }) => http.setHandler(/read$/, () => 'unreachable'));

  await pressControl('button', /^Heavy rain/);
  await pressControl('button', 'Back');

  expect(screen.getByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

it('removes the badge when all alerts are marked as read', async () => {
  await renderAlerts('/alerts');

  await pressControl('button', 'Mark all as read');

  expect(screen.queryByRole('tab', { name: /unread/ })).toBeNull();
});

it('marks all alerts as read with one request', async () => {
  const { http } = await renderAlerts('/alerts');

  await pressControl('button', 'Mark all as read');

  expect(http.listRequests(`PUT /alerts/${RAIN_ALERT.id}/read`).map(({ url }) => url.search)).toEqual([
    '?includesOlder=true',
  ]);
});

it('loads older alerts at the end of the list', async () => {
  const { sourceLoader } = await renderFirstOfTwoPages();
  sourceLoader.setData(ALERT_PAGE_SOURCE, { ...EMPTY_ALERT_PAGE, alerts: [buildAlert(0, { title: 'Older alert' })] });

  await scrollToEnd();

  expect(sourceLoader.requests).toContainEqual({ sourceId: ALERT_PAGE_SOURCE.id, params: 7 });
  expect(screen.getByText('Older alert')).toBeOnTheScreen();
});

it('says when older alerts fail to load', async () => {
  const { sourceLoader } = await renderFirstOfTwoPages();
  sourceLoader.setFailure(ALERT_PAGE_SOURCE);

  await scrollToEnd();

  expect(screen.getByText('Couldn’t load older alerts.')).toBeOnTheScreen();
});

it('shows the stored list, and that alerts are paused, when it starts offline', async () => {
  await renderAlerts('/alerts', ({ sourceLoader, files }) => {
    sourceLoader.setFailure(ALERT_PAGE_SOURCE);
    sourceLoader.setFailure(ALERT_STATUS_SOURCE);
    return writeCachedData(files, ALERT_PAGE_SOURCE, undefined, FIXED_ALERT_PAGE);
  });

  expect(screen.getByText('Heavy rain in 30 min')).toBeOnTheScreen();
  expect(screen.getByText(/Alerts are paused/)).toBeOnTheScreen();
});

it('says that alerts are working once notifications are allowed from the status line', async () => {
  await renderAlerts('/alerts', ({ notifications }) => (notifications.permission = 'requestable'));

  await pressControl('button', /Allow notifications/);

  expect(screen.getByText('Watching your location')).toBeOnTheScreen();
});
