import { NATIONAL_TEAMS } from '@sticker-trade/core/catalogs/starters';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { queryClient } from '@/platform/query-client';
import { ME, renderScreen } from '@/testing/render-screen';
import { AlertSettings } from './alert-settings';
import { AlertWatcher } from './alert-watcher';
import { AlertsScreen } from './alerts-screen';
import { HoldersScreen } from './holders-screen';

const alert = (id, changes = {}) => ({
  id,
  title: `MEX ${id} is nearby`,
  body: 'Beto (≤ 2 km) has a new duplicate that you are missing.',
  data: { type: 'nearby', stickerId: `s${id}` },
  buzz: true,
  read: false,
  createdAt: '2026-06-01T12:00:00.000Z',
  ...changes,
});
const page = (alerts, changes = {}) => ({
  alerts,
  next: null,
  unread: alerts.length,
  capped: false,
  ...changes,
});
const permit = (granted) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain: false });

test('the list shows the cap as a banner, marks itself read and opens who has the sticker', async () => {
  const { requests } = renderScreen(<AlertsScreen />, {
    replies: {
      'GET /alerts': page([alert(7)], { capped: true }),
      'POST /alerts/read': { ok: true },
    },
  });
  expect(await screen.findByText(/this month's free nearby alert/)).toBeOnTheScreen();
  expect(router.navigate).not.toHaveBeenCalled();
  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({ route: 'POST /alerts/read', body: { upTo: 7 } }),
  );
  fireEvent.press(screen.getByText('MEX 7 is nearby'));
  expect(router.push).toHaveBeenCalledWith('/alerts/s7');
});

test('a sticker that nobody has any more says so', async () => {
  renderScreen(<HoldersScreen />, {
    params: { id: 's7' },
    replies: {
      'GET /stickers/s7/holders': { sticker: NATIONAL_TEAMS.stickers[0], holders: [], next: null },
    },
  });
  expect(await screen.findByText('Nobody nearby has it now')).toBeOnTheScreen();
});

test('Settings shows a denied permission and saves the switch', async () => {
  permit(false);
  const { requests } = renderScreen(<AlertSettings />, {
    replies: { 'PATCH /me': { ...ME, alertsEnabled: false } },
  });
  expect(await screen.findByText(/Notifications are blocked/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('switch', { name: /Nearby alerts/ }));
  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({ route: 'PATCH /me', body: { alertsEnabled: false } }),
  );
});

test('without push, each polled alert that buzzes is shown once', async () => {
  permit(true);
  const alerts = [alert(3), alert(2, { buzz: false }), alert(1, { read: true })];
  renderScreen(<AlertWatcher />, {
    replies: { 'GET /alerts': () => page(alerts), 'DELETE /push/device': { ok: true } },
  });
  const shown = () =>
    jest
      .mocked(Notifications.scheduleNotificationAsync)
      .mock.calls.map(([{ content }]) => content.title);
  await waitFor(() => expect(shown()).toEqual(['MEX 3 is nearby']));
  const [channel] = jest.mocked(Notifications.setNotificationChannelAsync).mock.lastCall ?? [];
  const [{ trigger }] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall;
  expect(trigger?.channelId).toBe(channel);

  alerts.unshift(alert(4));
  await act(() => queryClient.invalidateQueries({ queryKey: ['alerts'] }));
  await waitFor(() => expect(shown()).toEqual(['MEX 3 is nearby', 'MEX 4 is nearby']));
});
