import type { PickedPhoto } from './photoPicker';

export function photoPart({ file }: PickedPhoto): Blob {
  if (!file) throw new Error('The browser gave no file.');
  return file;
}
