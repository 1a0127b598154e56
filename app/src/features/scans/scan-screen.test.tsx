import { mockCamera, takePhoto } from '@/testing/fake-camera';
import { Refusal } from '@sticker-trade/core/errors/failures';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { NativeModules } from 'react-native';
import { useUploads } from '@/features/photos/use-upload-queue';
import { listShelved } from '@/platform/photo-shelf';
import { albumReplies, stickerId } from '@/testing/album';
import { renderScreen } from '@/testing/render-screen';
import { ScanScreen } from './scan-screen';

const outline = [
  { x: 0.1, y: 0.1 },
  { x: 0.4, y: 0.1 },
  { x: 0.4, y: 0.6 },
  { x: 0.1, y: 0.6 },
];
const found = (number, confidence, placement = 'loose') => ({
  stickerId: stickerId(number),
  confidence,
  copies: [{ outline, rotation: 0, face: 'back', placement }],
});
const scanOf = (...results) => ({ id: 's', results, emptySlots: [], photo: null });

function open(replies = {}, situation = {}) {
  const { requests } = renderScreen(<ScanScreen />, {
    ...situation,
    replies: {
      ...albumReplies({ 'MEX 3': 1 }),
      'GET /albums/album/scan': { scan: null },
      'POST /scan': { id: 's' },
      'POST /scan/s/confirm': { changes: [] },
      ...replies,
    },
  });
  return (route) => requests.filter((request) => request.route === route);
}

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

afterEach(() => delete NativeModules.TextRecognition);

test('a doubtful result starts unchecked, and edits and typed codes reach Confirm', async () => {
  const scan = scanOf(found('MEX 3', 0.97), found('MEX 6', 0.41));
  const sent = open({ 'GET /albums/album/scan': { scan } });
  const doubtful = await screen.findByRole('checkbox', { name: /MEX 6/ });
  expect(doubtful).not.toBeChecked();
  expect(within(doubtful).getByText('41% sure')).toBeOnTheScreen();

  await press('Edit MEX 3, 2 copies');
  await press('Increase Copies in all');
  await press('Done');
  await press('Edit MEX 6, 0 copies');
  fireEvent.changeText(screen.getByLabelText(/Wrong sticker/), 'mex-08');
  await press(/MEX 8/);
  await press('Confirm 2 stickers');

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'));
  expect(sent('POST /scan/s/confirm')[0].body.choices).toEqual([
    { stickerId: stickerId('MEX 3'), as: 'duplicate', copies: 3, readAs: [stickerId('MEX 3')] },
    { stickerId: stickerId('MEX 8'), as: 'owned', readAs: [stickerId('MEX 6')] },
  ]);
});

test('stickers known only by their place on a page say so, and one tap selects them', async () => {
  const stuck = (number) => found(number, 0.5, 'stuck');
  open({ 'GET /albums/album/scan': { scan: scanOf(stuck('MEX 3'), stuck('MEX 6')) } });
  expect(await screen.findByText(/only by their place on the page/)).toBeOnTheScreen();
  await press('Select 2 stickers');
  expect(screen.getByRole('button', { name: 'Confirm 2 stickers' })).toBeOnTheScreen();
});

test("the phone's own reading shows at once, and stands when the upload fails", async () => {
  const frame = { left: 500, top: 200, width: 160, height: 40 };
  NativeModules.TextRecognition = {
    recognize: async () => ({ blocks: [{ lines: [{ text: 'ARG 17', frame }] }] }),
  };
  let fail;
  const sent = open({
    'PUT /scan/s/reading': scanOf(),
    'PUT /scan/s/photo': () => new Promise((resolve) => (fail = resolve)),
  });
  await takePhoto('Scan a photo');
  expect(await screen.findByRole('checkbox', { name: /ARG 17/ })).toBeChecked();

  await waitFor(() => expect(fail).toBeDefined());
  fail(new Refusal({ code: 'unavailable' }));
  await screen.findByText('Photo not sent');
  await press('Confirm 1 sticker');

  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(sent('PUT /scan/s/reading')[0].body.results[0].stickerId).toBe(stickerId('ARG 17'));
  expect(await listShelved('me', 'scan:album')).toEqual([]);
});

test('an unsent photo is a file that a restart finds, and Retry sends it', async () => {
  open({ 'POST /scan': new Refusal({ code: 'unavailable' }) });
  await takePhoto('Scan a photo');
  await screen.findByText('Photo not sent');
  expect(await listShelved('someone-else', 'scan:album')).toEqual([]);
  screen.unmount();
  useUploads.setState({}, true);

  const sent = open({ 'PUT /scan/s/photo': scanOf() });
  await press('Retry');

  expect(await screen.findByText(/We found no stickers/)).toBeOnTheScreen();
  expect(sent('PUT /scan/s/photo')[0].body).toBe('jpeg');
  expect(await listShelved('me', 'scan:album')).toEqual([]);
});

test('with the camera denied, the gallery is offered instead', async () => {
  mockCamera.granted = false;
  open({ 'PUT /scan/s/photo': scanOf(found('MEX 2', 0.9)) });
  expect(await screen.findByText(/photograph the backs/)).toBeOnTheScreen();
  await takePhoto('Scan a photo');
  await screen.findByText(/The camera is turned off/);
  await press('Choose from gallery');
  expect(await screen.findByText('1 sticker found')).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('with no scan left the Paywall opens, unless the last one still awaits Confirm', async () => {
  const me = { scansUsed: 10 };
  open({ 'GET /albums/album/scan': { scan: scanOf(found('MEX 2', 0.9)) } }, { me });
  await press('Confirm 1 sticker');
  await screen.findByText('0 of 10 scans left this month');
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  expect(router.navigate).not.toHaveBeenCalled();
  screen.unmount();

  open({}, { me });
  const paywall = { pathname: '/paywall', params: { limit: 'scansPerMonth' } };
  await waitFor(() => expect(router.navigate).toHaveBeenCalledWith(paywall));
});

test('offline, it says so and offers no camera', async () => {
  open();
  await screen.findByRole('button', { name: 'Scan a photo' });
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan a photo' })).toBeNull();
});

test('a signal too weak to reach the server counts as offline, until Retry gets through', async () => {
  const answers = [{ scan: null }, new TypeError('Network request failed')];
  open({ 'GET /albums/album/scan': () => answers.at(-1) });
  await screen.findByText("You're offline", {}, { timeout: 10_000 });
  answers.pop();
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Scan a photo' })).toBeOnTheScreen();
});
