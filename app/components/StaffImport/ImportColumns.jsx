import { useState } from 'react';
import { dotted } from '../../utils/format';
import { Banner, Button, Card, ChoiceField, FormError, Screen, Section, SelectField } from '../common';
import EncodingCard from './EncodingCard';
import FileRow from './FileRow';

const NOT_READ = 'none';

/** What stands between these columns and a preview, in words. */
function findObstacle(columns) {
  const open = columns.find(({ needsField }) => needsField);
  if (open) return `Choose what “${open.name}” holds.`;
  const identifies = columns.some(({ field }) => field === 'email' || field === 'employeeNumber');
  return identifies ? null : 'Choose the column that holds the email or the employee number.';
}

export default function ImportColumns({
  file,
  options,
  preview,
  isBusy,
  error,
  chooseFile,
  chooseSheet,
  choose,
}) {
  const { sheets, sheet, needsSheet, needsEncoding } = preview;
  const [mapping, setMapping] = useState(options.mapping ?? {});
  const chosen = new Map(Object.entries(mapping));
  const columns = preview.columns.map((column) =>
    chosen.has(column.name) ? { ...column, field: chosen.get(column.name), needsField: false } : column,
  );
  const fieldOptions = [
    { value: NOT_READ, label: 'Not imported' },
    ...preview.fields.map(({ field, title }) => ({ value: field, label: title })),
  ];
  const slotOf = (field) => preview.fields.find((entry) => entry.field === field)?.slot;

  // A field is filled from one column, so any other gives it up.
  function setField(name, field) {
    const rivals = columns.filter((column) => field && slotOf(column.field) === slotOf(field));
    setMapping({
      ...mapping,
      ...Object.fromEntries(rivals.map((rival) => [rival.name, null])),
      [name]: field,
    });
  }

  const obstacle = !needsSheet && findObstacle(columns);
  const footer = (
    <>
      <FormError error={error} />
      {!!obstacle && <Banner tone="warning" message={obstacle} />}
      <Button
        title="Preview"
        disabled={needsSheet || needsEncoding || !!obstacle}
        loading={isBusy}
        onPress={() => choose({ mapping }, 'preview')}
      />
    </>
  );

  return (
    <Screen width="form" footer={footer}>
      <Card divided>
        <FileRow file={file} preview={preview} onReplace={chooseFile} />
      </Card>
      {(needsSheet || sheets.length > 1) && (
        <Card>
          <ChoiceField
            label="Which sheet holds the staff?"
            hint="One is imported at a time."
            options={sheets.map(({ name, hidden }) => ({
              value: name,
              label: name,
              description: hidden ? 'Hidden in the workbook' : undefined,
            }))}
            value={sheet}
            onChange={chooseSheet}
          />
        </Card>
      )}
      {!!options.encoding && (
        <EncodingCard
          encoding={options.encoding}
          preview={preview}
          onChange={(encoding) => {
            // A column whose name has an accent is about to have another name.
            const kept = Object.fromEntries([...chosen].filter(([name]) => /^[ -~]*$/.test(name)));
            setMapping(kept);
            choose({ encoding, mapping: kept });
          }}
        />
      )}
      {!needsSheet && (
        <Section
          title="What each column holds"
          description="What you change here is remembered for the next import."
        >
          <Card gap="lg">
            {columns.map(({ name, samples, field, needsField }) => (
              <SelectField
                key={name}
                label={name}
                hint={dotted(samples) || 'Empty'}
                options={fieldOptions}
                value={needsField ? '' : (field ?? NOT_READ)}
                onChange={(value) => setField(name, value && value !== NOT_READ ? value : null)}
              />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
