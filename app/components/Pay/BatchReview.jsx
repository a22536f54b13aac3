import useBatchReview from '../../hooks/pay/useBatchReview';
import { plural } from '../../utils/format';
import { REVIEW_GROUP_NAMES } from '../../utils/pay';
import { Avatar, Banner, Button, Chips, ListRow, ProgressBar, QueryList, Row, Screen, Text } from '../common';
import BatchSummary from './BatchSummary';
import EntryRow from './EntryRow';
import PublishBatchSheet from './PublishBatchSheet';
import RereadSheet from './RereadSheet';

const WHEN_EMPTY = {
  unmatched: 'Every file and page has found its person, or has been dropped.',
  doubled: 'Nobody has more than one document.',
  matched: 'Assign the unmatched entries, or point at the number and name on one of them.',
  missing: 'Everyone employed in this period has a document.',
  dropped: 'Nothing has been dropped.',
};

/** The quick ways through what is held back. */
function HeldBackActions({ counts, review: { acceptSuggested, acceptUnchecked, point } }) {
  const isMostlyUnread = counts.unmatched - counts.unchecked > counts.matched + counts.doubled;
  return (
    <>
      {isMostlyUnread && (
        <Banner
          title="This layout may not be understood"
          message="Show where the employee number and the name stand on one page, and the whole batch is matched by those places."
          action={{ title: 'Point at the number and name', icon: 'locate-outline', onPress: point }}
        />
      )}
      {counts.suggested > 1 && (
        <Button
          title={`Accept ${counts.suggested} suggestions`}
          variant="outline"
          loading={acceptSuggested.isRunning}
          onPress={acceptSuggested.run}
        />
      )}
      {counts.unchecked > 1 && (
        <Button
          title={`Accept ${counts.unchecked} unchecked files`}
          variant="outline"
          loading={acceptUnchecked.isRunning}
          onPress={acceptUnchecked.run}
        />
      )}
    </>
  );
}

export default function BatchReview({ batch, discard }) {
  const review = useBatchReview(batch);
  const { group, setGroup, query, sheet, setSheet, firstEntry, open } = review;
  const { counts } = batch;
  const close = () => setSheet(null);
  const options = Object.entries(REVIEW_GROUP_NAMES)
    .map(([value, label]) => ({ value, label, count: counts[value] }))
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
            onPress={() => setSheet('reread')}
          />
          <Button title="Discard" variant="plain" tone="danger" size="small" onPress={discard} />
        </Row>
      </BatchSummary>
      {!!batch.problem && <Banner tone="danger" title="Nothing was published" message={batch.problem} />}
      <Chips label="Review" options={options} value={group} onChange={setGroup} />
      {!!firstEntry && group === 'unmatched' && <HeldBackActions counts={counts} review={review} />}
      {!!firstEntry && <Button title="Review one by one" variant="tinted" onPress={() => open(firstEntry)} />}
    </>
  );

  const drawRow = (item) =>
    item.fullName ? (
      <ListRow
        leading={<Avatar name={item.fullName} />}
        title={item.fullName}
        subtitle={`${item.employeeNumber ?? 'No employee number'} · ${item.email ?? 'No email'}`}
      />
    ) : (
      <EntryRow entry={item} onPress={() => open(item)} />
    );

  return (
    <Screen
      scroll={false}
      width="form"
      footer={
        <Button
          title={`Publish ${plural(counts.documents, 'document')}`}
          disabled={counts.documents === 0}
          onPress={() => setSheet('publish')}
        />
      }
    >
      <QueryList
        query={query}
        header={header}
        renderItem={drawRow}
        empty={{
          icon: 'checkmark-done-outline',
          title: `None ${group}`,
          message: WHEN_EMPTY[group],
        }}
      />
      {sheet === 'reread' && <RereadSheet batch={batch} onClose={close} />}
      {sheet === 'publish' && <PublishBatchSheet batch={batch} onClose={close} />}
    </Screen>
  );
}
