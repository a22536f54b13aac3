import { useState } from 'react';
import { claimFieldsOf } from '../../../core/claims/rules/claims';
import { LIMITS } from '../../../core/common/limits';
import { fieldName } from '../../utils/claimsForm';
import { describeRules } from '../../utils/claimsText';
import { Button, Card, Grid, Section, Stack, Text } from '../common';
import CustomField from '../CustomFields/CustomField';
import ItemEditor from './ItemEditor';
import ItemRow from './ItemRow';
import SeveralPhotosButton from './SeveralPhotosButton';

// A long claim shows its newest items and folds the rest away. Those get no thumbnail, which holds a whole photo.
const NEWEST_SHOWN = 20;

/** What an employee fills in. `receiptProps(itemKey)` adds to each receipt field's props. */
export default function ClaimEditor({ editor, receiptProps, isPreview }) {
  const { form, template, currency, openKey } = editor;
  const [isUnfolded, setUnfolded] = useState(false);
  const items = Object.entries(form.values.items).map(([key, item], index) => ({ key, item, index }));
  const firstNewest = items.length - NEWEST_SHOWN;
  const shown = items.filter(({ key, index }) => isUnfolded || index >= firstNewest || key === openKey);

  return (
    <Stack gap="xxl">
      {claimFieldsOf(template).length > 0 && (
        <Card gap="lg">
          {claimFieldsOf(template).map((definition) => (
            <CustomField
              key={definition.key}
              definition={definition}
              {...editor.field(fieldName(definition))}
            />
          ))}
        </Card>
      )}
      <Section title="Items" description={describeRules(template, currency)}>
        {items.length > 0 && (
          <Card divided>
            {shown.length < items.length && (
              <Button
                title={`Show all ${items.length} items`}
                variant="plain"
                onPress={() => setUnfolded(true)}
              />
            )}
            {shown.map(({ key, item, index }) =>
              key === openKey ? (
                <ItemEditor
                  key={key}
                  itemKey={key}
                  number={index + 1}
                  editor={editor}
                  receiptProps={receiptProps(key)}
                />
              ) : (
                <ItemRow
                  key={key}
                  itemKey={key}
                  number={index + 1}
                  {...{ item, template, currency }}
                  problem={editor.problemOfItem(key)}
                  hasThumbnail={index >= firstNewest}
                  onOpen={editor.setOpenKey}
                  onUploaded={editor.setReceipt}
                />
              ),
            )}
          </Card>
        )}
        {editor.roomLeft <= 0 ? (
          <Text tone="secondary">
            A claim holds at most {LIMITS.claimItems} items. Start another for the rest.
          </Text>
        ) : (
          <Grid minWidth={200}>
            <Button title="Add item" icon="add" variant="outline" onPress={editor.addItem} />
            {!isPreview && <SeveralPhotosButton limit={editor.roomLeft} onPicked={editor.addItemsFor} />}
          </Grid>
        )}
      </Section>
    </Stack>
  );
}
