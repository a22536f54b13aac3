import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG, PNG } from '../../../core/files/rules';
import { fileFromPicker } from './deviceFiles';

/** A smaller copy of a photo, without its tags. `stem` is its name without an extension. */
export default async function encodePhoto(photo, { fit, quality, keepsPng }, stem) {
  const context = ImageManipulator.manipulate(photo.uri);
  // Measured after loading, which turns the photo upright.
  const original = await context.renderAsync();
  const resized = await context.resize(fit(original)).renderAsync();
  // JPEG would paint a transparent background black, and black print with it.
  const asPng = keepsPng && photo.mediaType === PNG;
  const saved = await resized.saveAsync({
    format: asPng ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: quality,
  });
  [resized, original, context].forEach((bitmap) => bitmap.release());
  return fileFromPicker(
    saved,
    asPng ? { name: `${stem}.png`, mediaType: PNG } : { name: `${stem}.jpg`, mediaType: JPEG },
  );
}
