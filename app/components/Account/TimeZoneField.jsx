import { useState } from 'react';
import { dotted } from '../../utils/format';
import { findZones, formatZone } from '../../utils/timeZones';
import { Card, EmptyState, Field, ListRow, SearchField, Sheet, useField } from '../common';
import PickerButton from '../common/PickerButton';

const ZONES_SHOWN = 30;

function ZoneSearch({ value, onPick }) {
  const [text, setText] = useState('');
  const found = findZones(text || value).slice(0, ZONES_SHOWN);
  return (
    <>
      <SearchField label="Search zones" placeholder="Country or city" value={text} onChange={setText} />
      {found.length === 0 ? (
        <EmptyState
          icon="earth-outline"
          title="No zone found"
          message="Try the country, or its largest city."
        />
      ) : (
        <Card divided>
          {found.map(({ name, countryName, mainCities }) => (
            <ListRow
              key={name}
              title={formatZone(name)}
              subtitle={dotted([countryName, mainCities.join(', ')])}
              selected={name === value}
              chevron={false}
              onPress={() => onPick(name)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

export default function TimeZoneField({ value, onChange, ...props }) {
  const field = useField({ label: 'Time zone', hint: 'Days and weeks follow it.', ...props });
  const [isOpen, setOpen] = useState(false);
  const pick = (name) => {
    onChange(name);
    setOpen(false);
  };
  return (
    <Field {...field.frame}>
      <PickerButton
        field={field}
        text={formatZone(value)}
        placeholder="Choose…"
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Time zone" onClose={() => setOpen(false)}>
        <ZoneSearch value={value} onPick={pick} />
      </Sheet>
    </Field>
  );
}
