import type { Upload, UploadPurpose } from '@food-delivery/domain';
import { http } from './http';
import { photoPart } from './photoPart';
import type { PickedPhoto } from './photoPicker';
import { serverUrl } from './serverAddress';

/** A phone's photo on poor Wi-Fi needs far longer than other calls. */
const PHOTO_TIMEOUT_MS = 120_000;

export async function uploadPhoto(
  photo: PickedPhoto,
  purpose: UploadPurpose,
): Promise<Upload> {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', photoPart(photo));
  const reply = await http.post<Upload>('/uploads', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: PHOTO_TIMEOUT_MS,
  });
  return reply.data;
}

/** A photo on our server as a data URL. An image element could neither send the token nor refresh it. */
export async function downloadPhoto(path: string): Promise<string> {
  const { data } = await http.get<Blob>(path, {
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    responseType: 'blob',
    timeout: PHOTO_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The photo could not be read.'));
    reader.readAsDataURL(data);
  });
}
