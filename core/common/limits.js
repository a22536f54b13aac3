export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MEGABYTE,
  jsonDepth: 8,
  attachmentBytes: 20 * MEGABYTE,
  adminFileBytes: 200 * MEGABYTE,
  imagePixels: 66_000_000,
  heicPixels: 25_000_000,
  storedPixels: 16_000_000,
  unsubmitted: { bytes: 250 * MEGABYTE, files: 1000 },
  unpublished: { bytes: 2048 * MEGABYTE, files: 20_000 },
  pdfToSplitBytes: 50 * MEGABYTE,
  zipEntries: 10_000,
  zipUnpackedBytes: 1024 * MEGABYTE,
  sheetRows: 50_000,
  leaveRequestDays: 731,
  claimItems: 200,
  drafts: 200,
  draftItems: 5000,
  templateFields: 50,
  flowSteps: 10,
  nameLength: 200,
  noteLength: 2000,
  pageSize: 200,
};

export const inMegabytes = (bytes) => `${bytes / MEGABYTE} MB`;
