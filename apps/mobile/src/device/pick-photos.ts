import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { deletePickedCopy, takePickedCopy } from './picked-copy';

const JPEG_QUALITY = 0.8;

interface PhotoRequest {
  from: 'library' | 'camera';
  /** In pixels. A larger photo is scaled down to this. */
  longestSide: number;
  /** How many may be chosen from the library. A browser does not enforce it. */
  limit?: number;
  /** Leaves a PNG a PNG, whose see-through parts a JPEG would turn black. */
  keepPng?: boolean;
}

interface Photo {
  bytes: Uint8Array;
  format: 'jpeg' | 'png';
}

type PickedPhotos =
  | { ok: true; photos: Photo[] }
  | { ok: false; reason: 'cancelled' | 'camera-denied' | 'unreadable' };

/** Scales the photo down to `longestSide`. Re-encoding also strips its metadata. */
async function reencodePhoto(
  { uri, width, height, mimeType }: ImagePickerAsset,
  { longestSide, keepPng }: PhotoRequest
): Promise<Photo[]> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    context.resize(
      width > height ? { width: longestSide } : { height: longestSide }
    );
  }
  const image = await context.renderAsync();
  const format =
    keepPng && mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  context.release();
  image.release();
  deletePickedCopy(uri);
  const bytes = await takePickedCopy(saved.uri);
  return bytes ? [{ bytes, format }] : [];
}

export async function pickPhotos(request: PhotoRequest): Promise<PickedPhotos> {
  const { from, limit = 1 } = request;
  try {
    if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { ok: false, reason: 'camera-denied' };
    }
    const { assets } = await (from === 'camera'
      ? launchCameraAsync()
      : launchImageLibraryAsync({
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        }));
    if (!assets) return { ok: false, reason: 'cancelled' };

    const photos: Photo[] = [];
    for (const asset of assets)
      photos.push(...(await reencodePhoto(asset, request)));
    return { ok: true, photos };
  } catch {
    return { ok: false, reason: 'unreadable' };
  }
}
