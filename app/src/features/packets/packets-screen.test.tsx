import { act, fireEvent, screen } from '@testing-library/react-native';
import { albumReplies } from '@/testing/album';
import { renderScreen } from '@/testing/render-screen';
import { PacketsScreen } from './packets-screen';

async function enter(...keys) {
  for (const key of keys) {
    const control = await screen.findByLabelText(key, {}, { timeout: 10_000 });
    await act(async () => fireEvent.press(control));
  }
}

test('each sticker is called new or duplicate, and tallied', async () => {
  renderScreen(<PacketsScreen />, { replies: albumReplies({ 'MEX 7': 1 }) });
  await enter('M', 'MEX', '7');
  expect(screen.getByText('Duplicate')).toBeVisible();
  await enter('00');
  expect(screen.getByText('New!')).toBeVisible();
  expect(screen.getByLabelText('1 duplicate')).toBeVisible();
  expect(screen.getByText('2/980')).toBeVisible();
});
