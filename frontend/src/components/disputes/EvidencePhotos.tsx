import { Photo } from '@/components/ui/Photo';
import { Row } from '@/components/ui/Stack';
import { useText } from '@/hooks/useText';

type EvidencePhotosProps = { urls: readonly string[] };

export function EvidencePhotos({ urls }: EvidencePhotosProps) {
  const { disputes } = useText();
  if (urls.length === 0) return null;
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Photo
          zoom
          key={url}
          url={url}
          label={disputes.evidencePhoto(index + 1)}
          size={96}
        />
      ))}
    </Row>
  );
}
