import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from './AppError';
import { limits } from './limits';

const JPEG_QUALITY = 0.85;

/** Opens the photo library; resolves to at most `limit` local photos, none when cancelled. */
export async function pickPhotos({ limit = 1 } = {}) {
  try {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    // Some Android pickers ignore selectionLimit.
    return (assets ?? []).slice(0, limit);
  } catch (cause) {
    throw new AppError('photo_unreadable', { cause });
  }
}

/** Opens the front camera; resolves to one local photo in an array, none when cancelled. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError('camera_denied');
  const { assets } = await ImagePicker.launchCameraAsync({
    cameraType: ImagePicker.CameraType.front,
  });
  return assets ?? [];
}

/** Re-encodes the local photo at `uri` as an upright JPEG of at most 1600 px on the long side. */
export async function resizePhoto(uri) {
  const { photoMaxSide } = limits.media;
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The rendered size has the EXIF orientation applied; the picker's size may not.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > photoMaxSide) {
      context.resize(width >= height ? { width: photoMaxSide } : { height: photoMaxSide });
      image.release();
      image = await context.renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } catch (cause) {
    throw new AppError('photo_unreadable', { cause });
  } finally {
    image?.release();
    context.release();
  }
}
