import { skipToken } from '@reduxjs/toolkit/query';
import { useDeferredValue, useState } from 'react';
import { distinct } from '../../../core/common/lists';
import { Card, ListRow, Section, Stack, SwitchField, Text, TextField } from '../../components/common';
import BuilderScreen from '../../components/CustomFields/BuilderScreen';
import CustomField from '../../components/CustomFields/CustomField';
import FieldBuilder from '../../components/CustomFields/FieldBuilder';
import Opening from '../../components/Opening';
import useSectionBuilder from '../../hooks/profile/useSectionBuilder';
import useFreshAnswer from '../../hooks/useFreshAnswer';
import useHeader from '../../hooks/useHeader';
import { useProfileSectionsQuery } from '../../services/api/profile';
import { toFieldBody } from '../../utils/customFields';
import { FIELD_FLAGS, STARTERS } from '../../utils/profileSections';
import NotFound from '../Account/NotFound';

function TrialField({ field }) {
  const [value, setValue] = useState('');
  const { label, options, ...rest } = toFieldBody(field);
  const definition = { ...rest, label: label || 'Untitled field', options: distinct(options) };
  return <CustomField definition={definition} value={value} onChange={setValue} />;
}

function Preview({ fields }) {
  return (
    <Section title="Preview" description="What people fill in. Try it: nothing here is saved.">
      <Card gap="lg">
        {fields.length === 0 && <Text tone="secondary">Add a field to see it here.</Text>}
        {fields.map((field) => (
          <TrialField key={field.key + field.type} field={field} />
        ))}
      </Card>
    </Section>
  );
}

function Builder({ source, navigation }) {
  const builder = useSectionBuilder(source);
  const { form } = builder;
  const { id } = source;
  const previewed = useDeferredValue(form.values.fields);
  useHeader({ title: id ? 'Edit section' : 'New section' });

  return (
    <BuilderScreen
      builder={builder}
      saveTitle="Save section"
      isEdit={Boolean(id)}
      preview={<Preview fields={previewed} />}
    >
      <Stack gap="xxl">
        <Section title="Section" description="It appears on everyone’s Me tab.">
          <Card gap="lg">
            <TextField label="Section name" required {...form.field('name')} />
            <SwitchField
              label="Only admins edit it"
              hint="People still see their own values."
              {...form.field('adminOnly')}
            />
            {!form.values.adminOnly && (
              <SwitchField
                label="Proof required"
                hint="A photo or a PDF with every request."
                {...form.field('proofRequired')}
              />
            )}
            {!!id && (
              <SwitchField
                label="Retired"
                hint="No longer shown. Its values are kept."
                {...form.field('retired')}
              />
            )}
          </Card>
          {!!id && !source.adminOnly && (
            <Card divided>
              <ListRow
                icon="git-network-outline"
                title="Approval flow"
                subtitle="Who decides changes to this section"
                onPress={() => navigation.navigate('FlowEditor', { module: 'profile', section: id })}
              />
            </Card>
          )}
        </Section>
        <Section title="Fields">
          <FieldBuilder builder={builder} flags={FIELD_FLAGS} />
        </Section>
      </Stack>
    </BuilderScreen>
  );
}

/** Edits the section `id`, or starts a new one: blank, or from a `starter`. */
export default function SectionBuilder({ route, navigation }) {
  const { id, starter } = route.params ?? {};
  const query = useProfileSectionsQuery(id ? undefined : skipToken);
  const sections = useFreshAnswer(query);
  if (id && !sections) return <Opening query={query} />;
  const source = id ? sections.find((section) => section.id === id) : (STARTERS[starter] ?? {});
  return source ? <Builder {...{ source, navigation }} /> : <NotFound navigation={navigation} />;
}
