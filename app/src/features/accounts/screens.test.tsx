import { Refusal } from '@sticker-trade/core/errors/failures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { get } from 'react-native-passkeys';
import { currentSession } from '@/platform/session';
import { ME, renderScreen } from '@/testing/render-screen';
import { ProfileScreen } from './profile-screen';
import { ProfileSetupScreen } from './profile-setup-screen';
import { SecurityScreen } from './security-screen';
import { SettingsScreen } from './settings-screen';
import { SignInScreen } from './sign-in-screen';

const SESSION = { token: 'fresh', userId: 'me' };
const CENTRO = { id: 'centro', label: 'Centro, Guadalajara, Jalisco, Mexico' };
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('Sign in', () => {
  async function askForCode(replies, params?) {
    const sent = { 'POST /auth/email/start': { delivery: 'terminal' }, 'GET /me': ME };
    const rendered = renderScreen(<SignInScreen />, {
      me: null,
      params,
      replies: { ...sent, ...replies },
    });
    type('Email', ' Ana@Example.com ');
    press('Email me a code');
    await screen.findByText(/The code for ana@example.com is printed in the terminal/);
    return rendered;
  }

  test('a wrong code is told beside its field, and the right one leads to the wanted address', async () => {
    await askForCode(
      {
        'POST /auth/email/verify': ({ body }) =>
          body.code === '123456' ? SESSION : new Refusal({ code: 'wrong-code' }),
      },
      { next: '/chats/7' },
    );
    type('6-digit code', '000000');
    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();

    type('6-digit code', '123 456');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/chats/7'));
    expect(currentSession()).toEqual(SESSION);
  });

  test('a suspended person is told so, and stays signed out', async () => {
    await askForCode({ 'POST /auth/email/verify': new Refusal({ code: 'suspended' }) });
    type('6-digit code', '123456');
    expect(await screen.findByText('How to appeal')).toBeOnTheScreen();
    expect(currentSession()).toBeNull();
  });

  test('a link cannot send someone to another site after signing in', async () => {
    await askForCode({ 'POST /auth/email/verify': SESSION }, { next: '//elsewhere.example' });
    type('6-digit code', '123456');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
  });

  test('an unreachable server says "Can\'t sign in, retry" and keeps the address', async () => {
    renderScreen(<SignInScreen />, {
      me: null,
      online: false,
      replies: { 'POST /auth/email/start': new TypeError('failed') },
    });
    type('Email', 'ana@example.com');
    press('Email me a code');
    expect(await screen.findByText("Can't sign in, retry")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
  });

  test('a demo server offers its sample accounts, each one tap from signed in', async () => {
    const accounts = [{ id: 'luz', displayName: 'Luz', title: { en: 'PRO, 9 trades', es: '' } }];
    const { requests } = renderScreen(<SignInScreen />, {
      me: null,
      replies: { 'GET /demo/accounts': { accounts }, 'POST /demo/sign-in': SESSION, 'GET /me': ME },
    });
    fireEvent.press(await screen.findByRole('button', { name: /PRO, 9 trades/ }));
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
    expect(requests[1].body).toEqual({ id: 'luz' });
  });

  test('backing out of the passkey prompt is not an error', async () => {
    jest.mocked(get).mockRejectedValue(new Error('UserCancelled'));
    renderScreen(<SignInScreen />, {
      me: null,
      replies: { 'POST /auth/passkey/options': { challenge: 'abc' } },
    });
    press('Sign in with a passkey');
    await waitFor(() => expect(get).toHaveBeenCalledWith({ challenge: 'abc' }));
    await screen.findByRole('button', { name: 'Sign in with a passkey', busy: false });
    expect(screen.queryByText("Can't sign in, retry")).toBeNull();
  });
});

describe('Profile setup', () => {
  const me = { displayName: '', zoneId: null, zoneLabel: null, adult: false };

  test('it needs a name and a picked zone, and sends the adult box unticked by default', async () => {
    const { requests } = renderScreen(<ProfileSetupScreen />, {
      me,
      replies: { 'GET /zones': { zones: [CENTRO] }, 'PATCH /me': ME },
    });
    type('Display name', 'A');
    type('Neighbourhood or city', 'centro gdl');
    press('Continue');
    expect(screen.getByText('Use 2 to 30 characters')).toBeOnTheScreen();
    expect(screen.getByText('Type your zone, then pick it from the list')).toBeOnTheScreen();

    type('Display name', 'Ana');
    fireEvent.press(await screen.findByRole('button', { name: CENTRO.label }));
    press('Continue');
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/albums'));
    expect(requests.filter(({ route }) => route === 'PATCH /me').map(({ body }) => body)).toEqual([
      { displayName: 'Ana', zoneId: 'centro', adult: false },
    ]);
  });

  test.each([
    ['Zone not found, try a city name', { zones: [] }],
    ['Zone lookup unavailable', new TypeError('failed')],
  ])('the search can answer "%s"', async (message, reply) => {
    renderScreen(<ProfileSetupScreen />, { me, online: false, replies: { 'GET /zones': reply } });
    type('Neighbourhood or city', 'zzzz');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('Profile and Settings', () => {
  test('a free collector sees the way to the badge, and Stats opens the Paywall', () => {
    renderScreen(<ProfileScreen />, { me: { completedTrades: 4 } });
    expect(screen.getByText('4 of 10 trades toward the badge')).toBeOnTheScreen();
    press(/Stats/);
    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/paywall',
      params: { limit: 'stats' },
    });
    expect(router.push).not.toHaveBeenCalled();
  });

  test.each([
    [{ code: 'storage-full' }, /out of space/],
    [{ code: 'refused-word', word: 'anita' }, /“anita” isn't allowed/],
  ])('a name that fails with %j is told once, and stays in its field', async (failure, told) => {
    renderScreen(<SettingsScreen />, {
      replies: { 'PATCH /me': new Refusal(failure) },
    });
    press(/Display name/);
    fireEvent.changeText(await screen.findByDisplayValue('Ana'), 'Anita');
    press('Save');
    expect(await screen.findByText(told, { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Anita')).toBeOnTheScreen();
  });

  test('another device is signed out only after a question', async () => {
    const device = { id: 'old', device: 'Android', current: false, lastUsedAt: ME.createdAt };
    const { requests } = renderScreen(<SecurityScreen />, {
      replies: {
        'GET /me/passkeys': { passkeys: [] },
        'GET /me/devices': { devices: [device] },
        'DELETE /me/devices/old': { ok: true },
      },
    });
    const deletions = () => requests.filter(({ route }) => route.startsWith('DELETE'));
    fireEvent.press(await screen.findByRole('button', { name: 'Sign out of Android' }));
    await screen.findByText(/loses access at once/);
    expect(deletions()).toHaveLength(0);
    press('Sign out');
    await waitFor(() => expect(deletions()).toHaveLength(1));
  });
});
