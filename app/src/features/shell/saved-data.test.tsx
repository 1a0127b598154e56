import AsyncStorage from '@react-native-async-storage/async-storage';
import { HOUR } from '@sticker-trade/core/limits/durations';
import { onlineManager } from '@tanstack/react-query';
import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';
import { AlertsScreen } from '@/features/alerts/alerts-screen';
import { Outbox } from '@/features/chats/outbox';
import { useDraft } from '@/features/chats/use-draft';
import { useAlbumPreferences } from '@/features/inventory/album-preferences';
import { AlbumScreen } from '@/features/inventory/album-screen';
import { InventoryStore } from '@/features/inventory/inventory-store';
import { ChecklistScreen } from '@/features/offers/checklist-screen';
import { listShelved } from '@/platform/photo-shelf';
import { usePreferences } from '@/platform/preferences';
import { serverNow } from '@/platform/server-clock';
import { currentSession } from '@/platform/session';
import { albumReplies, stickerId } from '@/testing/album';
import { messageWith } from '@/testing/chats';
import { route } from '@/testing/fake-router';
import { fakeServer } from '@/testing/render-screen';
import saved from '@/testing/saved-by/0.1.0.json';
import { Providers } from './providers';
import { startApp } from './start-app';

// The JSON is sample data of every kind that version 0.1.0 leaves on a phone. It is never edited:
// a release that saves anything differently must still read this.

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('@/platform/watch-device', () => ({ watchDevice: jest.fn() }));

beforeEach(async () => {
  getItemAsync.mockImplementation(async (key) => JSON.stringify(saved.keychain[key]));
  for (const [key, value] of Object.entries(saved.storage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  onlineManager.setOnline(false);
  await startApp();
  await useAlbumPreferences.persist.rehydrate();
});

const show = (element) => render(element, { wrapper: Providers });

test('the sign-in, the settings and the clock are as they were left', () => {
  expect(currentSession()).toEqual({ token: 'sample-token', userId: 'ana' });
  expect(usePreferences.getState()).toMatchObject({ theme: 'dark', language: 'en' });
  expect(useAlbumPreferences.getState()).toMatchObject({ tapMode: 'add', locked: true });
  expect((serverNow() - Date.now()) / HOUR).toBeCloseTo(1);
});

test('the album opens with no signal, and shows the taps that were never sent or did not take', async () => {
  show(<AlbumScreen />);
  expect(await screen.findByLabelText('MEX 1, missing')).toBeOnTheScreen();
  expect(screen.getByLabelText('MEX 2, duplicate +2')).toBeOnTheScreen();
  expect(screen.getByLabelText('MEX 3, duplicate +1')).toBeOnTheScreen();
  expect(await screen.findByText(/replaced yours: MEX 2$/)).toBeOnTheScreen();
});

test('queued taps go out with their own ids and stamps', async () => {
  const requests = fakeServer(albumReplies());
  await new InventoryStore(currentSession()).flush();
  const edits = [
    { id: 'tap-b', stickerId: stickerId('MEX 1'), copies: 0, stamp: 1780315201000 },
    { id: 'tap-a', stickerId: stickerId('MEX 3'), copies: 2, stamp: 1780315202000 },
  ];
  expect(requests.map(({ body }) => body)).toEqual([{ since: 7, edits }]);
});

test('queued messages go out in order, and a refused one waits for the person', async () => {
  const requests = fakeServer({ 'POST /chats/chat/messages': ({ body }) => messageWith(body) });
  const outbox = new Outbox(currentSession());
  await outbox.reload();
  await outbox.flush();
  expect(requests.map(({ body }) => body)).toEqual([
    { clientId: 'said-b', body: 'At the fountain' },
    { clientId: 'said-a', body: 'In a red cap' },
  ]);
  expect(outbox.state.getState().unsent).toMatchObject([{ body: 'Still there?' }]);
});

test('a draft is back in its box', async () => {
  const { store } = renderHook(() => useDraft('chat')).result.current;
  await waitFor(() => expect(store.getState().text).toBe('¿Mañana a las 11?'));
});

test('a photo still waits to be sent', async () => {
  for (const [path, content] of Object.entries(saved.files)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(content);
  }
  const [{ id, photo }] = await listShelved('ana', 'chat:chat');
  expect([id, photo.width, photo.height]).toEqual(['1780315200000-photo', 1600, 1200]);
  expect(await new File(photo.uri).text()).toBe('the bytes of a photo');
});

test("a meet-up's checklist opens with no signal, and has its marks", async () => {
  route.params = { id: 'offer' };
  show(<ChecklistScreen />);
  expect(await screen.findByRole('checkbox', { name: /MEX 2/, checked: true })).toBeOnTheScreen();
  expect(screen.queryByLabelText('ARG 2 is absent or damaged')).toBeNull();
});

test('alerts can be read with no signal', async () => {
  show(<AlertsScreen />);
  expect(await screen.findByText('ARG 2 is nearby')).toBeOnTheScreen();
});
