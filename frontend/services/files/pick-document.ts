import { MAX_FILE_BYTES } from '@prumo/core/contracts/files/files';
import { Refusal } from '@prumo/core/contracts/refusal';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import * as z from 'zod';
import { describeLocalFile, readLocalFile } from './local-files';

export const pickedDocument = z.object({
  id: z.string(),
  name: z.string().optional(),
  /** Left out when the server already has it. */
  content: z.object({ base64: z.string(), contentType: z.string() }).optional(),
});
export type PickedDocument = z.infer<typeof pickedDocument>;

const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

const photoOptions: ImagePicker.ImagePickerOptions = {
  quality: 0.7,
  // An iPhone would otherwise hand over HEIC, which the server does not read.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Android converts a photo, but reports the type and size of the original. */
async function photoOf({ assets }: ImagePicker.ImagePickerResult) {
  const photo = assets?.[0];
  if (!photo) return undefined;
  const { uri, fileName } = photo;
  return { uri, name: fileName ?? undefined, ...(await describeLocalFile(uri)) };
}

const pickers = {
  async camera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new Refusal('document_camera_denied');
    return photoOf(await ImagePicker.launchCameraAsync(photoOptions));
  },
  gallery: async () => photoOf(await ImagePicker.launchImageLibraryAsync(photoOptions)),
  files: async () => (await getDocumentAsync({ type: DOCUMENT_TYPES, base64: false })).assets?.[0],
};

export type DocumentSource = keyof typeof pickers;

/** Null when the person backs out. A wrong file is refused here, so that offline they hear it at once. */
export async function pickDocument(source: DocumentSource): Promise<PickedDocument | null> {
  const file = await pickers[source]();
  if (!file) return null;
  const { uri, name, size = 0, mimeType = '' } = file;
  if (!DOCUMENT_TYPES.includes(mimeType)) throw new Refusal('not_a_document');
  if (size > MAX_FILE_BYTES) throw new Refusal('file_too_large');
  return { id: randomUUID(), name, content: await readLocalFile(uri, mimeType) };
}
