import { JPEG_QUALITY, limitPhotoSize, type Size } from '../../../src/adapters/photos';

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Every HEIF file has a box named "ftyp" at this offset. */
async function isHeif(file: Blob): Promise<boolean> {
  return (await file.slice(4, 8).text()) === 'ftyp';
}

/** Decodes `file` upright. Only Safari decodes HEIC; other browsers load a large decoder for it. */
export async function decodeImage(file: Blob): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    if (!(await isHeif(file))) {
      throw error;
    }
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob: file, type: 'bitmap' });
  }
}

/** Encodes `area` of `bitmap` as a JPEG without metadata, scaled down to the size limit. */
export async function encodeJpeg(
  bitmap: ImageBitmap,
  area: Rectangle,
): Promise<Size & { blob: Blob }> {
  const { width, height } = limitPhotoSize(area);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, area.x, area.y, area.width, area.height, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { width, height, blob };
}
