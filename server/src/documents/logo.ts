import { imageSize } from 'image-size';

/** In millimetres, as large as fits a letterhead. */
export function logoSize(logo: Uint8Array): { width: number; height: number; type: 'png' | 'jpg' } {
  const { width, height, type } = imageSize(logo);
  const scale = Math.min(50 / width, 16 / height);
  return { width: width * scale, height: height * scale, type: type === 'png' ? type : 'jpg' };
}
