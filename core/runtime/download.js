/** An answer that is a file: a stored one by `fileId`, or `content`, an async iterable of text or bytes. */
export class Download {
  constructor({ name, mediaType, fileId, content, inline = false }) {
    Object.assign(this, { name, mediaType, fileId, content, inline });
  }
}
