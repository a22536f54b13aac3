import useBatchReview from '../../hooks/pay/useBatchReview';
import { plural } from '../../utils/format';
import { Avatar, Banner, Button, Chips, ListRow, ProgressBar, QueryList, Row, Screen, Text } from '../common';
import BatchSummary from './BatchSummary';
import EntryRow from './EntryRow';
import EntrySheet from './EntrySheet';
import PublishBatchSheet from './PublishBatchSheet';
import RereadSheet from './RereadSheet';

const GROUPS = {
  unmatched: { label: 'Unmatched', empty: 'Every file and page has found its person, or has been dropped.' },
  doubled: { label: 'Doubled', empty: 'Nobody has more than one document.' },
  matched: { label: 'Matched', empty: 'Assign the unmatched entries, or match again with your own label.' },
  missing: { label: 'Missing', empty: 'Everyone employed in this period has a document.' },
  dropped: { label: 'Dropped', empty: 'Nothing has been dropped.' },
};

export default function BatchReview({ batch, discard }) {
  const { group, setGroup, query, sheet, setSheet, acceptSuggestions, isAccepting } = useBatchReview(batch);
  const { counts } = batch;
  const close = () => setSheet(null);
  const options = Object.entries(GROUPS)
    .map(([value, { label }]) => ({ value, label, count: counts[value] }))
    .filter(({ value, count }) => count > 0 || value === group || value !== 'dropped');

  const header = (
    <>
      <BatchSummary batch={batch}>
        <ProgressBar
          tone="success"
          value={counts.matched + counts.doubled}
          max={counts.matched + counts.doubled + counts.unmatched || 1}
        />
        <Text tone="secondary">
          {`${plural(counts.documents, 'document')} ready${counts.unmatched > 0 ? `, ${counts.unmatched} held back for you` : ''}. Nobody sees anything until you publish.`}
        </Text>
        <Row wrap gap="sm">
          <Button
            title="Match again"
            variant="outline"
            size="small"
            icon="refresh"
            onPress={() => setSheet({ name: 'reread' })}
          />
          <Button title="Discard" variant="plain" tone="danger" size="small" onPress={discard} />
        </Row>
      </BatchSummary>
      {!!batch.problem && <Banner tone="danger" title="Nothing was published" message={batch.problem} />}
      <Chips label="Review" options={options} value={group} onChange={setGroup} />
      {group === 'unmatched' && counts.suggested > 1 && (
        <Button
          title={`Accept ${counts.suggested} suggestions`}
          variant="tinted"
          loading={isAccepting}
          onPress={acceptSuggestions}
        />
      )}
    </>
  );

  const drawRow = (item) =>
    item.fullName ? (
      <ListRow
        leading={<Avatar name={item.fullName} />}
        title={item.fullName}
        subtitle={`${item.employeeNumber ?? 'No employee number'} · ${item.email}`}
      />
    ) : (
      <EntryRow entry={item} onPress={() => setSheet({ entry: item })} />
    );

  return (
    <Screen
      scroll={false}
      width="form"
      footer={
        <Button
          title={`Publish ${plural(counts.documents, 'document')}`}
          disabled={counts.documents === 0}
          onPress={() => setSheet({ name: 'publish' })}
        />
      }
    >
      <QueryList
        query={query}
        header={header}
        renderItem={drawRow}
        empty={{
          icon: 'checkmark-done-outline',
          title: `None ${GROUPS[group].label.toLowerCase()}`,
          message: GROUPS[group].empty,
        }}
      />
      {!!sheet?.entry && <EntrySheet batchId={batch.id} entry={sheet.entry} onClose={close} />}
      {sheet?.name === 'reread' && <RereadSheet batch={batch} onClose={close} />}
      {sheet?.name === 'publish' && <PublishBatchSheet batch={batch} onClose={close} />}
    </Screen>
  );
}
