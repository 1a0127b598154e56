import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  cameraType: ImagePicker.CameraType.back,
};

export async function mayUseCamera(): Promise<boolean> {
  return (await ImagePicker.requestCameraPermissionsAsync()).granted;
}

/** The address of the picture taken or chosen, or nothing when the person backs out. */
export async function pickPhoto(source: PhotoSource): Promise<string | undefined> {
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync(OPTIONS)
    : ImagePicker.launchImageLibraryAsync(OPTIONS));
  return assets?.[0]?.uri;
}
