import type { PickedPhoto } from './photoPicker';

/** React Native's FormData reads the file itself from this description, which its types call a Blob. */
export function photoPart({ uri, fileName, mimeType }: PickedPhoto): Blob {
  return {
    uri,
    name: fileName ?? 'photo.jpg',
    type: mimeType ?? 'image/jpeg',
  } as unknown as Blob;
}
