import { LIMITS, type UploadPurpose } from '@food-delivery/domain';
import { useEffect, useRef, useState } from 'react';
import {
  pickPhoto,
  type PhotoOrigin,
  type PickedPhoto,
} from '@/services/photoPicker';
import { uploadPhoto } from '@/services/uploadService';
import { useAction } from './useAction';
import { useText } from './useText';

export type PhotoUpload = {
  /** Opens the `PhotoSourceSheet`. */
  choose: () => void;
  choosing: boolean;
  cancel: () => void;
  pick: (origin: PhotoOrigin) => Promise<void>;
  cameraRefused: boolean;
  busy: boolean;
  error: unknown;
  /** Absent when sending the same photo again would not help. */
  retry?: () => Promise<void>;
};

export function usePhotoUpload(
  purpose: UploadPurpose,
  onUploaded: (url: string) => void,
): PhotoUpload {
  // The form may change while the photo is on its way.
  const deliver = useRef(onUploaded);
  useEffect(() => {
    deliver.current = onUploaded;
  });

  return usePhotoChoice(async (photo: PickedPhoto) => {
    const { url } = await uploadPhoto(photo, purpose);
    deliver.current(url);
  });
}

/** Picking alone, for a photo that is uploaded later. */
export function usePhotoChoice(
  onPicked: (photo: PickedPhoto) => unknown,
): PhotoUpload {
  const { common } = useText();
  const [choosing, setChoosing] = useState(false);
  const [cameraRefused, setCameraRefused] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const upload = useAction(onPicked);

  const pick = async (origin: PhotoOrigin): Promise<void> => {
    const picked = await pickPhoto(origin);
    if (picked === 'camera_refused') return setCameraRefused(true);
    setChoosing(false);
    if (picked === 'cancelled') return;
    if (picked === 'unreadable') return setProblem(common.photo.unreadable);
    if ((picked.fileSize ?? 0) > LIMITS.photoBytes)
      return setProblem(common.photo.tooLarge(LIMITS.photoBytes / 2 ** 20));
    await upload.run(picked);
  };

  return {
    choose: () => {
      upload.reset();
      setProblem(null);
      setCameraRefused(false);
      setChoosing(true);
    },
    choosing,
    cancel: () => setChoosing(false),
    pick,
    cameraRefused,
    busy: upload.busy,
    error: problem ?? upload.error,
    retry: problem ? undefined : upload.retry,
  };
}
