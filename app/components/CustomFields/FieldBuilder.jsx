import { LIMITS } from '../../../core/common/limits';
import { SPACING } from '../../constants';
import { FIELD_KINDS } from '../../utils/customFields';
import { dotted } from '../../utils/format';
import {
  Button,
  Card,
  Grid,
  ListRow,
  MoveButtons,
  Row,
  SelectField,
  Stack,
  SwitchField,
  Text,
  TextField,
} from '../common';

const TYPES = Object.entries(FIELD_KINDS).map(([value, { label }]) => ({ value, label }));

const FLUSH_WITH_EDITOR = { paddingHorizontal: 0, paddingVertical: 0 };

/** A row that opens into the field's settings. */
function FieldRow({ builder, index, flags: allFlags }) {
  const { form, openKey, setOpenKey, moveField } = builder;
  const { fields } = form.values;
  const { key, label, type, required } = fields[index];
  const flags = allFlags.filter(({ fits }) => fits?.(fields[index]) ?? true);
  const isOpen = key === openKey;
  const name = label.trim() || 'Untitled field';
  const problem = !isOpen && builder.problemOfField(index);
  const part = (partName) => ({ ...form.field(`fields.${index}.${partName}`), onSubmitEditing: undefined });

  return (
    <Stack gap="none">
      <ListRow
        title={name}
        subtitle={dotted([
          FIELD_KINDS[type].label,
          required ? 'Required' : 'Optional',
          ...flags.map((flag) => fields[index][flag.name] && flag.label),
        ])}
        icon={FIELD_KINDS[type].icon}
        tone={isOpen ? 'accent' : undefined}
        aria-expanded={isOpen}
        actions={<MoveButtons name={name} index={index} count={fields.length} onMove={moveField} />}
        onPress={() => setOpenKey(isOpen ? null : key)}
      >
        {!!problem && (
          <Text variant="label" tone="danger">
            {problem}
          </Text>
        )}
      </ListRow>
      {isOpen && (
        <Stack style={{ padding: SPACING.lg, paddingTop: SPACING.sm }}>
          <Grid minWidth={180} gap="lg">
            <TextField label="Label" required autoFocus={!label} {...part('label')} />
            <SelectField label="Type" required options={TYPES} {...part('type')} />
          </Grid>
          {type === 'select' && (
            <TextField label="Options" required multiline hint="One on each line." {...part('options')} />
          )}
          <TextField label="Help text" hint="Shown under the field." {...part('help')} />
          <SwitchField label="Required" style={FLUSH_WITH_EDITOR} {...part('required')} />
          {flags.map((flag) => (
            <SwitchField
              key={flag.name}
              label={flag.label}
              hint={flag.hint}
              style={FLUSH_WITH_EDITOR}
              {...part(flag.name)}
            />
          ))}
          <Row justify="space-between">
            <Button
              title="Remove field"
              variant="plain"
              tone="danger"
              size="small"
              icon="trash-outline"
              onPress={() => builder.removeField(index)}
            />
            <Button title="Done" variant="outline" size="small" onPress={() => setOpenKey(null)} />
          </Row>
        </Stack>
      )}
    </Stack>
  );
}

/** Edits a list of fields. `builder` is from useFieldBuilder, and `flags` adds switches: `[{name, label, hint, fits?(field)}]`. */
export default function FieldBuilder({ builder, flags = [] }) {
  const { fields } = builder.form.values;
  return (
    <>
      {fields.length > 0 && (
        <Card divided>
          {fields.map(({ key }, index) => (
            <FieldRow key={key} {...{ builder, index, flags }} />
          ))}
        </Card>
      )}
      {fields.length >= LIMITS.templateFields ? (
        <Text tone="secondary">A form holds at most {LIMITS.templateFields} fields.</Text>
      ) : (
        <Button title="Add field" icon="add" variant="outline" onPress={builder.addField} />
      )}
    </>
  );
}
