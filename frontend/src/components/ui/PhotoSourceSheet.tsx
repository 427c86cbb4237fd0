import type { PhotoUpload } from '@/hooks/usePhotoUpload';
import { useText } from '@/hooks/useText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

type PhotoSourceSheetProps = { upload: PhotoUpload };

export function PhotoSourceSheet({ upload }: PhotoSourceSheetProps) {
  const { photo } = useText().common;
  return (
    <Sheet open={upload.choosing} title={photo.add} onClose={upload.cancel}>
      {upload.cameraRefused ? (
        <Banner tone="waiting" icon="camera" message={photo.cameraRefused} />
      ) : (
        <Button
          variant="secondary"
          icon="camera"
          label={photo.camera}
          onPress={() => upload.pick('camera')}
        />
      )}
      <Button
        variant={upload.cameraRefused ? 'primary' : 'secondary'}
        icon="image"
        label={photo.library}
        onPress={() => upload.pick('library')}
      />
    </Sheet>
  );
}
