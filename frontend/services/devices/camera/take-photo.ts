import type { CameraCapturedPicture, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { FileContent } from '../../storage/file-content';
import { discardLocalFile } from '../../files/local-files';

/** Enough to know a face, and small enough to queue thousands. */
const LONGEST_SIDE = 640;
const JPEG_QUALITY = 0.7;

const WARM_UP_TRIES = 30;
const WARM_UP_STEP_MS = 100;

/** A camera reports that it is ready a little before it has a frame to give. */
async function capture(view: CameraView, triesLeft: number): Promise<CameraCapturedPicture> {
  try {
    return await view.takePictureAsync({ imageType: 'jpg', quality: 0.9, shutterSound: false });
  } catch (error) {
    if (triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, WARM_UP_STEP_MS));
    return capture(view, triesLeft - 1);
  }
}

export async function takePhoto(view: CameraView | null): Promise<FileContent> {
  if (!view) throw new Error('The camera is not on screen');
  const { uri, width, height } = await capture(view, WARM_UP_TRIES);
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    editor.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editor.renderAsync();
  const small = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });

  // A terminal runs for months, so nothing of a photo may stay outside the outbox.
  const browserCopy = 'uri' in image && typeof image.uri === 'string' ? [image.uri] : [];
  [uri, small.uri, ...browserCopy].forEach(discardLocalFile);
  editor.release();
  image.release();

  if (!small.base64) throw new Error('The photo could not be encoded');
  return { base64: small.base64, contentType: 'image/jpeg' };
}
