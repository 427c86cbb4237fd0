import { useEffect, useState } from 'react';
import { serverUrl } from '@/services/serverAddress';
import { downloadPhoto } from '@/services/uploadService';
import { useOffline } from './useOffline';

type Download = { url: string; source: string | null };

/** Where an image can read a photo. One that failed is tried again when the connection returns. */
export function usePhotoSource(
  url: string | null | undefined,
  isPublic: boolean,
) {
  const offline = useOffline();
  const [download, setDownload] = useState<Download>();
  const onServer = url?.startsWith('/');
  const guarded = url && onServer && !isPublic ? url : null;
  const result = download?.url === url ? download : undefined;
  const wanted = guarded && !result ? guarded : null;

  useEffect(() => {
    if (!offline) setDownload((last) => (last?.source ? last : undefined));
  }, [offline]);

  useEffect(() => {
    if (!wanted) return;
    let current = true;
    void downloadPhoto(wanted)
      .catch(() => null)
      .then((source) => current && setDownload({ url: wanted, source }));
    return () => {
      current = false;
    };
  }, [wanted]);

  return {
    source: guarded ? result?.source : onServer ? `${serverUrl}${url}` : url,
    failed: result?.source === null,
    onError: () => setDownload({ url: url ?? '', source: null }),
  };
}
