import { useSpaceUsedQuery } from '../../services/api/privacy';
import { dotted, formatSize, plural } from '../../utils/format';
import { Card, ListRow, QueryView, Section } from '../common';

const KINDS = {
  selfies: { title: 'Selfies', icon: 'camera-outline' },
  attachments: { title: 'Receipts and attachments', icon: 'receipt-outline' },
  payDocuments: { title: 'Pay documents', icon: 'document-lock-outline' },
};

const describeFiles = ({ count, bytesAYear }, kind) =>
  dotted([
    plural(count, 'file'),
    kind === 'selfies' && bytesAYear > 0 && `about ${formatSize(bytesAYear)} a year`,
  ]);

export default function SpaceUsed() {
  return (
    <Section title="Space used" description="By your company’s files, besides the database and backups.">
      <QueryView query={useSpaceUsedQuery(undefined, { refetchOnFocus: false })}>
        {(space) => (
          <Card divided>
            {Object.entries(KINDS).map(([kind, look]) => (
              <ListRow
                key={kind}
                {...look}
                subtitle={describeFiles(space[kind], kind)}
                value={formatSize(space[kind].bytes)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
