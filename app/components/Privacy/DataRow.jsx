import { useDataLinkMutation } from '../../services/api/privacy';
import saveLinked from '../../services/files/saveLinked';
import { ListRow } from '../common';

// Downloads the caller's own data or, with `employeeId`, an admin's copy of someone's.
export default function DataRow({ employeeId }) {
  const [fetchLink, { isLoading }] = useDataLinkMutation();
  return (
    <ListRow
      icon="download-outline"
      title={employeeId ? 'Download their data' : 'Download my data'}
      subtitle="A ZIP of tables and files"
      onPress={() => isLoading || saveLinked(fetchLink(employeeId))}
    />
  );
}
