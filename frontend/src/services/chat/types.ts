import type { PickedPhoto } from '../photoPicker';

/** The photos of unsent messages, which must outlast closing the app. */
export interface KeptPhotos {
  keep(id: string, photo: PickedPhoto): Promise<void>;
  read(id: string): Promise<PickedPhoto | null>;
  discard(id: string): Promise<void>;
}
