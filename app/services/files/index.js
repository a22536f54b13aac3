export { discardAttachment, ensureUploaded, keepAttachment, uploadKept } from './attachments';
export { clearTemporaryFiles, releaseFile } from './deviceFiles';
export { saveDownload } from './downloads';
export { FILE_TYPES } from './mediaTypes';
export { choosePhoto, pickDocuments, recoverPhoto, takePhoto } from './picking';
export { uploadFile } from './transfers';
