import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

const filesUnder = (folder, above = []) =>
  folder.list().flatMap((entry) => {
    const path = [...above, entry.name];
    return entry instanceof Directory
      ? filesUnder(entry, path)
      : [[path.join('/'), Buffer.from(entry.bytesSync()).toString('base64')]];
  });

/** The ids that differ from one stand-in to the next. */
export const idsOf = ({ employee, leaveType, template }) => ({
  employee: employee.id,
  leaveType: leaveType.id,
  template: template.id,
});

/** Every storage entry, and every file in the documents folder. */
export const readDevice = async () => ({
  entries: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  files: Object.fromEntries(filesUnder(new Directory(Paths.document))),
});

export async function writeDevice({ entries, files }) {
  await AsyncStorage.multiSet(Object.entries(entries));
  for (const [path, base64] of Object.entries(files)) {
    const file = new File(Paths.document, ...path.split('/'));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(new Uint8Array(Buffer.from(base64, 'base64')));
  }
}
