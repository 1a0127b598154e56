import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { router } from 'expo-router';
import Purchases from 'react-native-purchases';
import { ME, renderScreen } from '@/testing/render-screen';
import { PaywallScreen } from './paywall-screen';

jest.mock('react-native-purchases', () => ({
  __esModule: true,
  default: {
    PURCHASES_ERROR_CODE: { PURCHASE_CANCELLED_ERROR: '1', PAYMENT_PENDING_ERROR: '20' },
    isConfigured: async () => false,
    configure: jest.fn(),
    getOfferings: async () => ({
      current: {
        monthly: { identifier: '$rc_monthly', product: { priceString: '$59.00' } },
        annual: null,
      },
    }),
    purchasePackage: jest.fn(async () => ({})),
    restorePurchases: jest.fn(),
  },
}));

const NOTHING = { plans: [], storeKeys: null, instructions: null };
const STORE = { ...NOTHING, seller: 'store', storeKeys: { ios: 'key', android: 'key' } };
const subscribe = async () =>
  fireEvent.press(await screen.findByRole('button', { name: 'Subscribe' }));

test('someone who became PRO elsewhere is not asked to pay', async () => {
  renderScreen(<PaywallScreen />, { replies: { 'GET /me': { ...ME, plan: 'pro' } } });
  await waitForElementToBeRemoved(() => screen.getByTestId('paywall'));
});

test('it names the limit and the price, and a test purchase goes back', async () => {
  const plans = [{ id: 'pro-monthly', period: 'month', price: 49, currency: 'MXN' }];
  renderScreen(<PaywallScreen />, {
    params: { limit: 'openChats' },
    replies: {
      'GET /billing/plans': { ...NOTHING, seller: 'test', plans },
      'POST /billing/purchase': { plan: 'pro' },
    },
  });
  expect(screen.getByText('The free plan keeps 2 chats open')).toBeOnTheScreen();
  expect(await screen.findByText('MX$49.00 a month')).toBeOnTheScreen();
  expect(screen.getByText('Test purchase, no charge')).toBeOnTheScreen();
  await subscribe();
  expect(await screen.findByText("You're PRO now")).toBeOnTheScreen();
  expect(router.back).toHaveBeenCalled();
});

test('a store payment that the server cannot confirm is not asked for twice', async () => {
  renderScreen(<PaywallScreen />, {
    replies: { 'GET /billing/plans': STORE, 'POST /billing/purchase': { plan: 'free' } },
  });
  expect(await screen.findByText('$59.00 a month')).toBeOnTheScreen();
  expect(Purchases.configure).toHaveBeenCalledWith({ apiKey: 'key', appUserID: 'me' });
  await subscribe();
  expect(await screen.findByText(/Don't pay again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('a payment that waits is explained, and restoring asks the store and then the server', async () => {
  jest.mocked(Purchases.purchasePackage).mockRejectedValueOnce({ code: '20' });
  const { requests } = renderScreen(<PaywallScreen />, {
    replies: { 'GET /billing/plans': STORE, 'POST /billing/restore': { plan: 'free' } },
  });
  await subscribe();
  expect(await screen.findByText(/waiting for the payment/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));
  expect(await screen.findByText('There is no active subscription to restore.')).toBeOnTheScreen();
  expect(Purchases.restorePurchases).toHaveBeenCalled();
  expect(requests.map(({ route }) => route)).not.toContain('POST /billing/purchase');
});

test("a server that sells nothing shows its operator's instructions", async () => {
  renderScreen(<PaywallScreen />, {
    replies: {
      'GET /billing/plans': { ...NOTHING, seller: 'operator', instructions: 'Ask the treasurer.' },
    },
  });
  expect(await screen.findByText('Ask the treasurer.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('the saved plan shows with no connection', () => {
  renderScreen(<PaywallScreen />, {
    online: false,
    me: { plan: 'pro', proUntil: '2030-06-11T12:00:00Z' },
  });
  expect(screen.getByText('Until Jun 11, 2030')).toBeOnTheScreen();
});
