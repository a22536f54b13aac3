import { useState } from 'react';
import { dotted, formatNumber, plural } from '../../utils/format';
import {
  Banner,
  Button,
  Card,
  Chips,
  ChoiceField,
  FormError,
  ListRow,
  QueryList,
  Screen,
  Text,
} from '../common';
import ImportRow, { IMPORT_ACTIONS } from './ImportRow';

const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first: 3 April' },
  { value: 'mdy', label: 'Month first: 4 March' },
];

export default function ImportPreview({
  file,
  dateOrder,
  preview,
  busyWith,
  error,
  chooseFile,
  chooseDateOrder,
  commit,
}) {
  const { rows, counts, ignoredColumns, assumedEncoding, needsDateOrder } = preview;
  const [chosenAction, setAction] = useState('error');
  const action = counts[chosenAction] > 0 ? chosenAction : 'all';
  const changeCount = counts.create + counts.update;
  const filters = Object.entries(IMPORT_ACTIONS)
    .map(([value, { label }]) => ({ value, label, count: counts[value] }))
    .filter(({ count }) => count > 0);

  const header = (
    <>
      <Card divided>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          subtitle={plural(rows.length, 'row')}
          actions={
            <Button
              title="Replace"
              label="Replace the file"
              variant="plain"
              disabled={!!busyWith}
              onPress={chooseFile}
            />
          }
        />
      </Card>
      {(needsDateOrder || !!dateOrder) && (
        <Card>
          <ChoiceField
            label="How is 03/04 meant in this file?"
            options={DATE_ORDERS}
            value={dateOrder}
            disabled={!!busyWith}
            onChange={chooseDateOrder}
          />
        </Card>
      )}
      {counts.error > 0 && !needsDateOrder && (
        <Banner
          tone="danger"
          title={`${formatNumber(counts.error)} of ${plural(rows.length, 'row')} cannot be imported`}
          message="It is all or nothing. Correct the file, then choose it again."
        />
      )}
      {counts.error + changeCount === 0 && (
        <Banner tone="success" message="Everyone in this file is up to date." />
      )}
      {!!assumedEncoding && (
        <Banner
          tone="warning"
          title="Check the accents"
          message={`This file does not say how its letters are stored, so it was read as ${assumedEncoding.name}:`}
        >
          <Text variant="strong">{dotted(assumedEncoding.examples)}</Text>
          <Text>If any of these is wrong, save the original as “CSV UTF-8” or XLSX and choose it again.</Text>
        </Banner>
      )}
      {ignoredColumns.length > 0 && (
        <Banner message={`These columns are not read: ${ignoredColumns.join(', ')}.`} />
      )}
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
      <Button
        title={canImport ? `Import ${plural(changeCount, 'person', 'people')}` : 'Import'}
        disabled={!canImport}
        loading={!!busyWith}
        onPress={commit}
      />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <QueryList
        query={{ data: action === 'all' ? rows : rows.filter((row) => row.action === action) }}
        keyOf={({ line }) => line}
        renderItem={(row) => <ImportRow row={row} />}
        header={header}
      />
    </Screen>
  );
}
