import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { useUploads } from '@/features/photos/use-upload-queue';
import { emptyShelf } from '@/platform/photo-shelf';

// Import this first. It stands in for the phone's picker, resizer and uploader; the queue's files
// are real ones in expo-file-system's own in-memory double.

export const mockCamera = { granted: true, takenUri: '' };

jest.mock('expo-image-picker', () => {
  const launch = async () => ({ assets: [{ uri: mockCamera.takenUri }] });
  return {
    CameraType: { back: 'back' },
    requestCameraPermissionsAsync: async () => ({ granted: mockCamera.granted }),
    launchCameraAsync: jest.fn(launch),
    launchImageLibraryAsync: jest.fn(launch),
  };
});
jest.mock('@/platform/shrink-photo', () => ({
  shrinkPhoto: async (uri) => ({ uri, width: 1200, height: 900 }),
}));

beforeEach(() => {
  const taken = new File(Paths.cache, 'taken.jpg');
  taken.write('jpeg');
  Object.assign(mockCamera, { granted: true, takenUri: taken.uri });
  File.prototype.upload = async function (url, { httpMethod: method, headers }) {
    const reply = await fetch(new Request(url, { method, headers, body: await this.text() }));
    return { status: reply.status, body: await reply.text(), headers: {} };
  };
});

afterEach(async () => {
  useUploads.setState({}, true);
  await emptyShelf('me');
});

/** Opens the photo menu with this button, and takes a photo. */
export async function takePhoto(button: string) {
  fireEvent.press(await screen.findByRole('button', { name: button }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take a photo' }));
}
