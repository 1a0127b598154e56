import { Image } from 'expo-image';
import { emptyShelf } from '@/platform/photo-shelf';

/** Removes a deleted account's unsent and cached photos from this device. */
export async function forgetPhotos(userId: string): Promise<void> {
  await Promise.all([emptyShelf(userId), Image.clearDiskCache(), Image.clearMemoryCache()]);
}
