import { File, Paths } from 'expo-file-system';

/** Where Expo's modules put what was picked. Other folders are the system's. */
const PICKED_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** expo-asset keeps the app's own fonts and clips beside the shared files. */
const ASSET_PREFIX = 'ExponentAsset-';

/** Removes the exports and picked files that are still in the cache. */
export async function removeCachedCopies(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    const isCopy =
      entry instanceof File
        ? !entry.name.startsWith(ASSET_PREFIX)
        : PICKED_FOLDERS.includes(entry.name);
    if (isCopy) entry.delete();
  }
}
