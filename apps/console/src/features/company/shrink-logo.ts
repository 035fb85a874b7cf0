import { LIMITS } from '@fob/domain';

export const MAX_LOGO_FILE_MB = 10;

/** Enough for a letterhead. Every phone downloads the logo, so it is kept small. */
const LONGEST_SIDE_PX = 480;

/** Redraws a picture as a PNG within the limit. Rejects when the file is no picture. */
export async function shrinkLogo(file: Blob): Promise<string> {
  const picture = await createImageBitmap(file);
  const canvas = document.createElement('canvas');
  let scale = Math.min(1, LONGEST_SIDE_PX / Math.max(picture.width, picture.height));
  for (;;) {
    canvas.width = Math.ceil(picture.width * scale);
    canvas.height = Math.ceil(picture.height * scale);
    canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
    const dataUrl = canvas.toDataURL('image/png');
    if (dataUrl.length <= LIMITS.logoChars) return dataUrl;
    scale *= 0.8;
  }
}
