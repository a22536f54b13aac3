// The documents folder, which the system never empties. Its path can change with an update, so none is stored.
import { Directory, File, Paths } from 'expo-file-system';
import { deleteFolder, describeFile, fileIn } from './deviceFiles';

const folderOf = ({ ownerId, localId }) => new Directory(Paths.document, 'attachments', ownerId, localId);

export async function writeKeptFile(attachment, file) {
  const folder = folderOf(attachment);
  folder.create({ intermediates: true });
  await new File(file.uri).copy(fileIn(folder, attachment.name));
}

export async function readKeptFile(attachment) {
  const file = fileIn(folderOf(attachment), attachment.name);
  return file.exists ? describeFile(file, attachment) : null;
}

export async function deleteKeptFile(attachment) {
  deleteFolder(folderOf(attachment));
}
