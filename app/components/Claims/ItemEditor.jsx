import { itemFieldsOf } from '../../../core/claims/rules/claims';
import { LIMITS } from '../../../core/common/limits';
import { SPACING } from '../../constants';
import { itemFieldName, partOfField } from '../../utils/claimsForm';
import { DateField, IconButton, Row, Stack, Text, TextField } from '../common';
import CustomField from '../CustomFields/CustomField';
import { AttachmentField } from '../Files';
import ItemPrice, { ItemTax } from './ItemPrice';

export default function ItemEditor({ editor, itemKey, number, receiptProps }) {
  const part = (name) => editor.field(itemFieldName(itemKey, name));
  return (
    <Stack role="group" aria-label={`Item ${number}`} style={{ padding: SPACING.lg, paddingTop: SPACING.sm }}>
      <Row gap="none" style={{ marginEnd: -SPACING.sm, marginBottom: -SPACING.sm }}>
        <Text variant="strong" style={{ flex: 1 }}>
          Item {number}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="secondary"
          label={`Remove item ${number}`}
          onPress={() => editor.removeItem(itemKey)}
        />
        <IconButton
          icon="chevron-up"
          tone="secondary"
          label={`Collapse item ${number}`}
          onPress={() => editor.setOpenKey(null)}
        />
      </Row>
      <AttachmentField
        label="Receipt"
        required={editor.template.receiptRequired}
        {...part('receipt')}
        {...receiptProps}
      />
      <ItemPrice editor={editor} itemKey={itemKey} part={part} />
      {editor.template.asksTax && <ItemTax editor={editor} itemKey={itemKey} part={part} />}
      <DateField label="Date" required max={editor.today} {...part('date')} />
      {itemFieldsOf(editor.template).map((definition) => (
        <CustomField key={definition.key} definition={definition} {...part(partOfField(definition))} />
      ))}
      <TextField
        label="Description"
        placeholder="What was it for?"
        maxLength={LIMITS.noteLength}
        {...part('description')}
      />
    </Stack>
  );
}
