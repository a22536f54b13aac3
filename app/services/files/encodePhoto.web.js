// expo-image-manipulator's web build resamples pixel by pixel in JavaScript, which freezes the page.
import { JPEG } from '../../../core/files/rules';
import { fileFromBlob } from './deviceFiles.web';

export default async function encodePhoto(photo, { fit, quality }, stem) {
  const bitmap = await createImageBitmap(photo.blob);
  const { width, height } = fit(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: JPEG, quality });
  return fileFromBlob(blob, { name: `${stem}.jpg`, mediaType: JPEG });
}
