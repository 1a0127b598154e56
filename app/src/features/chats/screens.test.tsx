import { Refusal } from '@sticker-trade/core/errors/failures';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { chatWith, messageWith, offerWith } from '@/testing/chats';
import { renderScreen } from '@/testing/render-screen';
import { ChatScreen } from './chat-screen';
import { ChatsScreen } from './chats-screen';

beforeAll(() => {
  globalThis.WebSocket = class {
    close = jest.fn();
  };
});

function renderChat(chat, replies = {}, messages = [messageWith()]) {
  return renderScreen(<ChatScreen />, {
    params: { id: 'chat' },
    replies: {
      'GET /chats/chat': chatWith(chat),
      'GET /chats/chat/messages': { messages, offers: [], more: false, seq: 1 },
      ...replies,
    },
  });
}

test('the list marks a request and its unread messages', async () => {
  const chats = [chatWith({ stage: 'request-received', unread: 2 })];
  renderScreen(<ChatsScreen />, { replies: { 'GET /chats': { chats, next: null } } });
  expect(await screen.findByText('Request')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('offline, the list says so', () => {
  renderScreen(<ChatsScreen />, { online: false });
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a refused message keeps its text, and Edit puts it back in the box', async () => {
  renderChat({}, { 'POST /chats/chat/messages': new Refusal({ code: 'chat-closed' }) });
  await screen.findByText('Hello');
  fireEvent.changeText(screen.getByLabelText('Message'), 'At eleven');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(await screen.findByText(/Not sent. This chat is closed/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Edit'));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('At eleven');
});

test("a request's photo is hidden until tapped, and is reported in two taps", async () => {
  renderChat({ stage: 'request-received' }, {}, [
    messageWith({ type: 'photo', body: '', mediaId: 'photo' }),
  ]);
  const veil = await screen.findByText(/Photo hidden/);
  expect(screen.queryByLabelText('View photo')).toBeNull();
  fireEvent.press(veil);
  expect(screen.getByLabelText('View photo')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Message options'));
  fireEvent.press(screen.getByText('Report'));
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/report',
    params: { kind: 'message', id: 'message' },
  });
});

test('a reservation that has run out shows as accepted, and Reserve is for PRO', async () => {
  const past = new Date(Date.now() - 1).toISOString();
  renderChat({ offers: [offerWith({ status: 'reserved', reservedUntil: past, meetAt: past })] });
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  await screen.findByText('Hello');
  fireEvent.press(screen.getByLabelText('Offer options'));
  fireEvent.press(screen.getByText('Reserve'));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/paywall',
    params: { limit: 'reservations' },
  });
});

test('a chat beyond the free slots can be read but has no message box', async () => {
  renderChat({ readOnly: true });
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText('See PRO')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
