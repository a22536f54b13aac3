import { useState } from 'react';
import { firstFew } from '../../../core/common/lists';
import { formatNumber, plural } from '../../utils/format';
import { Banner, Button, Card, Chips, FormError, ListRow, QueryList, Screen } from '../common';
import FileRow from './FileRow';
import ImportQuestions from './ImportQuestions';
import ImportRow, { IMPORT_ACTIONS } from './ImportRow';

const isAmong = (row, filter) =>
  filter === 'kept' ? row.kept.length > 0 : [row.action, 'all'].includes(filter);

export default function ImportPreview({
  file,
  options,
  preview,
  isBusy,
  error,
  chooseFile,
  choose,
  backToColumns,
  commit,
}) {
  const { rows, counts, columns, ignoredColumns } = preview;
  const [typedDates, setTypedDates] = useState({});
  const hasUnsentDate = Object.entries(typedDates).some(([key, date]) => date !== options[key]);
  const [chosenAction, setAction] = useState('error');
  const action = counts[chosenAction] > 0 ? chosenAction : 'all';
  const changeCount = counts.create + counts.update;
  const filters = Object.entries({ ...IMPORT_ACTIONS, kept: { label: 'Kept' } })
    .map(([value, { label }]) => ({ value, label, count: counts[value] }))
    .filter(({ count }) => count > 0);

  const header = (
    <>
      <Card divided>
        <FileRow file={file} preview={preview} onReplace={chooseFile} />
        <ListRow
          icon="grid-outline"
          title={`${columns.length - ignoredColumns.length} of ${plural(columns.length, 'column')} imported`}
          subtitle={
            ignoredColumns.length > 0 ? `Not imported: ${firstFew(ignoredColumns, 5).join(', ')}` : undefined
          }
          actions={
            <Button title="Change" label="Change the columns" variant="plain" onPress={backToColumns} />
          }
        />
      </Card>
      <ImportQuestions
        preview={preview}
        options={options}
        choose={choose}
        typedDates={typedDates}
        onTypeDate={(typed) => setTypedDates({ ...typedDates, ...typed })}
      />
      {counts.error > 0 && (
        <Banner
          tone="danger"
          title={`${formatNumber(counts.error)} of ${plural(rows.length, 'row')} cannot be imported yet`}
          message="It is all or nothing. Each row says what to choose, or what to correct in the file."
        />
      )}
      {counts.error + changeCount === 0 && <Banner tone="success" message="There is nothing to change." />}
      <Chips
        label="Show"
        options={[{ value: 'all', label: 'All', count: rows.length }, ...filters]}
        value={action}
        onChange={setAction}
      />
    </>
  );

  const canImport = counts.error === 0 && changeCount > 0;
  const footer = (
    <>
      <FormError error={error} />
      {hasUnsentDate ? (
        <Button
          title="Update the preview"
          disabled={!Object.values(typedDates).every(Boolean)}
          loading={isBusy}
          onPress={() => choose(typedDates)}
        />
      ) : (
        <Button
          title={canImport ? `Import ${plural(changeCount, 'person', 'people')}` : 'Import'}
          disabled={!canImport}
          loading={isBusy}
          onPress={commit}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <QueryList
        query={{ data: rows.filter((row) => isAmong(row, action)) }}
        keyOf={({ line }) => line}
        renderItem={(row) => <ImportRow row={row} />}
        header={header}
      />
    </Screen>
  );
}
