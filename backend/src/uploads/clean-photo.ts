import { LIMITS } from '@food-delivery/domain';
import sharp from 'sharp';
import { invalid } from '../errors/api-error';

// Only the decoders for photos stay on. An SVG, for one, is a program more than a picture.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
});
// Each photo is seen once, so libvips's cache would only hold memory.
sharp.cache(false);

function refuseUnreadable(): never {
  throw invalid(
    {
      file: 'That file is not a photo that can be read. Choose a JPEG, PNG or WebP.',
    },
    'not_a_photo',
  );
}

/** Re-encodes a photo as a JPEG that is upright, bounded in size and free of metadata. */
export async function cleanPhoto(original: Buffer): Promise<Buffer> {
  if (original.length === 0) refuseUnreadable();
  // The header alone gives the size, before any memory goes to pixels.
  const { width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (width * height > LIMITS.photoPixels) {
    throw invalid(
      {
        file: `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
      },
      'too_many_pixels',
    );
  }
  return sharp(original, { autoOrient: true, failOn: 'error' })
    .resize(LIMITS.photoEdge, LIMITS.photoEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);
}
