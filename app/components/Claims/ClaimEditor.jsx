import { LIMITS } from '../../../core/common/limits';
import { fieldName } from '../../utils/claimsForm';
import { describeRules } from '../../utils/claimsText';
import { Button, Card, Section, Stack, Text } from '../common';
import ItemEditor from './ItemEditor';
import ItemRow from './ItemRow';
import TemplateField from './TemplateField';

// Past this, rows show a paper clip: each thumbnail holds a whole photo in memory.
const MOST_THUMBNAILS = 20;

/** What an employee fills in. `receiptProps(itemKey)` adds to each receipt field's props. */
export default function ClaimEditor({ editor, receiptProps }) {
  const { form, template, currency, openKey } = editor;
  const items = Object.entries(form.values.items);

  return (
    <Stack gap="xxl">
      {template.fields.length > 0 && (
        <Card gap="lg">
          {template.fields.map((definition) => (
            <TemplateField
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
            {items.map(([key, item], index) =>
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
                  hasThumbnail={items.length <= MOST_THUMBNAILS}
                  onOpen={editor.setOpenKey}
                  onUploaded={editor.setReceipt}
                />
              ),
            )}
          </Card>
        )}
        {editor.isFull ? (
          <Text tone="secondary">
            A claim holds at most {LIMITS.claimItems} items. Start another for the rest.
          </Text>
        ) : (
          <Button title="Add item" icon="add" variant="outline" onPress={editor.addItem} />
        )}
      </Section>
    </Stack>
  );
}
