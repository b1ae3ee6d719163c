import { dataUrlOf, type FileContent } from './file-content';

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export async function readLocalFile(uri: string, contentType: string): Promise<FileContent> {
  const blob = await blobAt(uri);
  const dataUrl = await new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The file could not be read', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
  return { base64: dataUrl.slice(dataUrl.lastIndexOf(',') + 1), contentType };
}

export const discardLocalFile = (uri: string): void => URL.revokeObjectURL(uri);

export async function withUploadForm<Result>(
  content: FileContent,
  send: (form: FormData) => Promise<Result>,
): Promise<Result> {
  const form = new FormData();
  form.append('file', await blobAt(dataUrlOf(content)), 'file');
  return send(form);
}
