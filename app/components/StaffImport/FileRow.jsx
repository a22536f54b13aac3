import { dotted, plural } from '../../utils/format';
import { Button, ListRow } from '../common';

export default function FileRow({ file, preview: { rows, sheet, needsSheet }, onReplace }) {
  return (
    <ListRow
      icon="document-text-outline"
      title={file.name}
      subtitle={needsSheet ? 'No sheet chosen yet' : dotted([sheet, plural(rows.length, 'row')])}
      actions={<Button title="Replace" label="Replace the file" variant="plain" onPress={onReplace} />}
    />
  );
}
