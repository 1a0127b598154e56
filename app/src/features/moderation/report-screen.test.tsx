import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@sticker-trade/core/errors/failures';
import { router } from '@/testing/fake-router';
import { renderScreen } from '@/testing/render-screen';
import { ReportScreen } from './report-screen';

test('a report needs a reason, keeps its note through a failure, and leaves once sent', async () => {
  const replies = [new Refusal({ code: 'storage-full' }), { id: 'report' }];
  const { requests } = renderScreen(<ReportScreen />, {
    params: { kind: 'listing', id: 'a' },
    replies: { 'POST /reports': () => replies.shift() },
  });
  const send = () => screen.getByRole('button', { name: 'Send report' });
  expect(send()).toBeDisabled();
  fireEvent.press(screen.getByText('Spam'));
  fireEvent.changeText(screen.getByLabelText(/What happened/), 'x'.repeat(1001));
  expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(send()).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText(/What happened/), 'Shoes');
  fireEvent.press(send());
  await waitFor(() => expect(replies).toHaveLength(1));
  await waitFor(() => expect(send()).not.toBeBusy());
  expect(router.back).not.toHaveBeenCalled();
  fireEvent.press(send());
  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(requests.findLast(({ route }) => route === 'POST /reports').body).toEqual({
    kind: 'listing',
    id: 'a',
    reason: 'spam',
    note: 'Shoes',
    block: false,
  });
});
