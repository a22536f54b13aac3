import { useState } from 'react';
import { newRegionSchema } from '../../../core/company/schemas';
import TimeZoneField from '../../components/Account/TimeZoneField';
import { FormSheet, TextField } from '../../components/common';
import DatedChanges from '../../components/Terms/DatedChanges';
import DatingFields from '../../components/Terms/DatingFields';
import GroupList from '../../components/Terms/GroupList';
import InUseField from '../../components/Terms/InUseField';
import useGroupForm from '../../hooks/terms/useGroupForm';
import { useRegionsQuery } from '../../services/api/terms';
import { formatZone } from '../../utils/timeZones';

const describeZone = ({ timezone }) => formatZone(timezone);

function RegionSheet({ region, onClose }) {
  const { name = '', timezone = '', active = true } = region ?? {};
  const form = useGroupForm({
    what: 'region',
    group: region,
    initialValues: { name, timezone, active },
    schema: newRegionSchema,
    toBody: (values) => values,
    datedFields: ['timezone'],
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={region ? 'Edit region' : 'New region'}
      submitTitle="Save region"
      onClose={onClose}
    >
      <TextField label="Name" required placeholder="Such as Bavaria" {...form.field('name')} />
      <TimeZoneField {...form.field('timezone')} />
      {form.asksSince && <DatingFields form={form} />}
      {!!region && <InUseField {...form.field('active')} />}
      <DatedChanges terms={region?.terms} describe={describeZone} />
    </FormSheet>
  );
}

export default function Regions() {
  const query = useRegionsQuery();
  const [opened, setOpened] = useState(null);
  return (
    <GroupList
      query={query}
      what="region"
      icon="earth-outline"
      describe={describeZone}
      purpose="A region gives its people their own time zone and holidays. Everyone else follows the company’s."
      onOpen={(region) => setOpened({ id: region?.id })}
    >
      {!!opened && (
        <RegionSheet region={query.data.find(({ id }) => id === opened.id)} onClose={() => setOpened(null)} />
      )}
    </GroupList>
  );
}
