export { default as AttachmentField } from './AttachmentField';
export { default as DocumentViewer } from './DocumentViewer';
export { default as ExportButton } from './ExportButton';
export { default as FilePreview } from './FilePreview';
export { default as FileThumbnail } from './FileThumbnail';
export { default as PickingError } from './PickingError';
