import { fireEvent, screen } from '@testing-library/react-native';
import { ME, renderScreen } from '@/testing/render-screen';
import { Text } from '@/ui/text';
import { AdultGate } from './adult-gate';

const gated = (
  <AdultGate title="Matches">
    <Text>Collectors nearby</Text>
  </AdultGate>
);

test('a social screen stays closed, and says why, until the adult box is ticked', async () => {
  const { requests } = renderScreen(gated, {
    me: { adult: false },
    replies: { 'PATCH /me': ME, 'GET /me': ME },
  });
  expect(screen.getByText('Trading needs an adult')).toBeOnTheScreen();
  expect(screen.queryByText('Collectors nearby')).toBeNull();

  fireEvent.press(screen.getByRole('checkbox', { name: /I am 18 or older/ }));

  expect(await screen.findByText('Collectors nearby')).toBeOnTheScreen();
  expect(requests[0]).toMatchObject({ route: 'PATCH /me', body: { adult: true } });
});
