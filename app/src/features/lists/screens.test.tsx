import { fireEvent, screen } from '@testing-library/react-native';
import { Share, Text } from 'react-native';
import { useCollection } from '@/features/inventory/use-inventory';
import { albumReplies, stickerId } from '@/testing/album';
import { renderScreen } from '@/testing/render-screen';
import { ImportScreen } from './import-screen';
import { ShareScreen } from './share-screen';
import { SharedListScreen } from './shared-list-screen';
import { SwapScreen } from './swap-screen';

const press = async (text) => fireEvent.press(await screen.findByText(text));

/** Shows the album's counts, for a test to read. */
function Counts() {
  const collection = useCollection('album');
  const numbers = ['MEX 2', 'MEX 3', 'ARG 4', 'ARG 5'];
  return (
    <Text>
      {numbers.map((number) => `${number}=${collection.get(stickerId(number)) ?? 0}`).join()}
    </Text>
  );
}

test('a list with no heading asks what it is, and a kind of change can be left out', async () => {
  renderScreen(
    <>
      <ImportScreen />
      <Counts />
    </>,
    { replies: albumReplies({ 'MEX 2': 6 }) },
  );
  fireEvent.changeText(await screen.findByLabelText('Your list'), 'MEX 2 x2, 3');
  await press('Preview');
  expect(screen.queryByText(/^Apply/)).toBeNull();
  await press('Duplicates');
  expect(screen.getByText('MEX 2: 5 → 2')).toBeTruthy();
  await press('1 gets fewer spares');
  await press('Apply 1 change');
  expect(await screen.findByText('MEX 2=6,MEX 3=2,ARG 4=0,ARG 5=0')).toBeTruthy();
});

test('a Figuritas list without counts suggests the export QR code', async () => {
  renderScreen(<ImportScreen />, { replies: albumReplies() });
  fireEvent.changeText(
    await screen.findByLabelText('Your list'),
    'Figuritas App - List\nSwaps\nMEX: 7',
  );
  await press('Preview');
  expect(screen.getByText(/Figuritas' export QR code/)).toBeTruthy();
});

test('my list goes to the share sheet in my language', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderScreen(<ShareScreen />, { replies: albumReplies({ 'MEX 2': 3 }), language: 'es' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Repetidas' }));
  await press('Enviar como texto');
  expect(share).toHaveBeenCalledWith({ message: '*Repetidas* (1)\nMEX 🇲🇽: 2 (x2)' });
});

test('a swap in person starts even, without a spare that is promised elsewhere', async () => {
  const offer = {
    id: 'offer',
    fromUserId: 'me',
    status: 'accepted',
    give: [stickerId('MEX 2')],
    receive: [],
  };
  renderScreen(
    <>
      <SwapScreen />
      <Counts />
    </>,
    {
      replies: {
        ...albumReplies({ 'MEX 2': 2, 'MEX 3': 3 }),
        'GET /offers': { offers: [offer], next: null },
      },
    },
  );
  await press('Paste their list');
  fireEvent.changeText(screen.getByLabelText('Their list'), 'Need MEX 2, 3\nSwaps ARG 4, 5');
  await press('See the swap');
  await screen.findByText('You get 1, you give 1');
  await press('Apply to my album');
  expect(await screen.findByText('MEX 2=2,MEX 3=2,ARG 4=1,ARG 5=0')).toBeTruthy();
});

test('a revoked share link says so to a visitor', async () => {
  renderScreen(<SharedListScreen />, { me: null, params: { token: 'old' } });
  expect(await screen.findByText('This link no longer works')).toBeTruthy();
});
