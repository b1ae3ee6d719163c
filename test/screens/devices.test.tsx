import { MAX_FILE_BYTES } from '@prumo/core/contracts/files/files';
import { announcer } from '@prumo/frontend/services/devices/announcer/announcer';
import { CameraPreview } from '@prumo/frontend/services/devices/camera/CameraPreview';
import { pickDocument } from '@prumo/frontend/services/files/pick-document';
import { render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { speak } from 'expo-speech';
import { createRef } from 'react';
import { Platform } from 'react-native';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: jest.fn(),
}));

function photoAtOnce() {
  const camera = createRef();
  render(<CameraPreview ref={camera} />);
  return camera.current.takePhoto();
}

test('a photo asked for before the camera has started waits for it', async () => {
  expect(await photoAtOnce()).toMatchObject({ contentType: 'image/jpeg' });
});

test('a camera that cannot start fails the photo', async () => {
  const photo = photoAtOnce();
  screen.UNSAFE_getByType(CameraView).props.onMountError();
  await expect(photo).rejects.toThrow('did not start');
});

function pickFromGallery(returned, bytes, original) {
  const file = new File('file:///cache', returned);
  file.write(Buffer.alloc(bytes));
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: file.uri, ...original }] });
  return pickDocument('gallery');
}

test('a gallery photo is judged by the file that comes back, not by its original', async () => {
  const hugeHeic = { mimeType: 'image/heic', fileSize: MAX_FILE_BYTES + 1 };
  const smallJpeg = { mimeType: 'image/jpeg', fileSize: 3 };
  expect(await pickFromGallery('a.jpeg', 3, hugeHeic)).toMatchObject({
    content: { contentType: 'image/jpeg', base64: 'AAAA' },
  });
  await expect(pickFromGallery('b.png', MAX_FILE_BYTES + 1, smallJpeg)).rejects.toMatchObject({
    code: 'file_too_large',
  });
  await expect(pickFromGallery('c.tiff', 3, smallJpeg)).rejects.toMatchObject({
    code: 'not_a_document',
  });
});

test('Portuguese is asked for in the form that each system understands', async () => {
  announcer.speak('Olá', 'pt', 'now');
  const options = Platform.select({
    android: { language: 'pt', voice: 'pt-br-x-afs-local' },
    ios: { language: 'pt-BR' },
  });
  await waitFor(() => expect(speak).toHaveBeenCalledWith('Olá', options));
});
