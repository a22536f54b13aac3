// A backup is a gzipped tar of the database as a SQLite file (whichever database it came from), the stored
// files under files/, and last the checksums of all these, in order, as `sha256sum -c` reads them.

export const DATABASE_ENTRY = 'database.sqlite';
export const CHECKSUMS_ENTRY = 'SHA256SUMS';

/** How much is read, compressed or written at a time. */
export const BLOCK_BYTES = 1024 * 1024;

export const entryOfFile = (id) => `files/${id}`;

export const fileOfEntry = (entry) => /^files\/([0-9a-f-]{36})$/.exec(entry)?.[1];

export const checksumLine = (entry, digest) => `${digest}  ${entry}\n`;
