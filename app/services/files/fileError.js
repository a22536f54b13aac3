const MESSAGES = {
  camera_absent: 'No camera was found. Connect one, or clock in from your phone.',
  camera_busy: 'The camera is not working. Close other apps that use it, then try again.',
  camera_denied: 'Leave Claims is not allowed to use the camera.',
  camera_insecure: 'The camera needs a secure connection. Ask your admin for the app’s https:// address.',
  file_changed: 'This file was saved again or moved after you chose it. Choose it again.',
  file_missing: 'This file is no longer on this device. Attach it again.',
  file_too_large: 'This file is larger than 20 MB. Choose a smaller one.',
  file_type: 'Choose a photo or a PDF.',
  not_picked: 'This device could not take the photo or open the file. Try again.',
  not_shared:
    'The file could not be handed to another app. Close the share sheet if it is open, and try again.',
  not_kept: 'The file could not be saved on this device. Free some storage and try again.',
  photo_unreadable: 'This picture cannot be read. Choose a JPEG or PNG, or take a photo.',
  print_protected: 'A protected PDF cannot be printed from here. Save it and print it from another app.',
};

/** A failure on the device, with a `code` and a `message` like the API client's, but no `status`. */
export default function fileError(code) {
  return Object.assign(new Error(MESSAGES[code]), { code });
}

/** For a `catch`: a native module's own message names its functions, and helps nobody. */
export const failAs = (code) => () => Promise.reject(fileError(code));
