import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { navigation } from '@/testing/fake-router';
import { renderScreen } from '@/testing/render-screen';
import { confirm } from '@/ui/confirm';
import { Screen } from '@/ui/screen';

let handlers = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  handlers.unshift(handler);
  return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
});
const pressBack = () => act(async () => handlers.some((handler) => handler()));

test("the phone's own ways back ask a screen's question, and the question closes first", async () => {
  const ask = jest.fn(() => confirm({ title: 'Discard?', confirmLabel: 'Yes' }));
  renderScreen(<Screen title="Sell" back={ask} />);
  expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });

  await pressBack();
  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByText('Discard?')).toBeNull();
  expect(ask).toHaveBeenCalledTimes(1);

  screen.rerender(<Screen title="Sell" />);
  expect(handlers).toEqual([]);
  expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: true });
});
