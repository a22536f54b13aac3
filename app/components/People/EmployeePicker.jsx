import { useState } from 'react';
import { Button, Field, Sheet, useField } from '../common';
import PickerButton from '../common/PickerButton';
import PeopleSearch from './PeopleSearch';

const NAMES_SHOWN = 3;

function summary(names) {
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  return names.length > NAMES_SHOWN ? `${shown} and ${names.length - NAMES_SHOWN} more` : shown;
}

// `value` is an employee's id ('' for none), or with `multiple` a list of ids; `onChange(value, person)`.
// `known` lists `{id, fullName}` for the ids it starts with, and `exceptId` and `approversOnly` narrow who is listed.
export default function EmployeePicker({
  value,
  onChange,
  multiple = false,
  known = [],
  exceptId,
  approversOnly,
  includeLeavers,
  placeholder = multiple ? 'Choose people…' : 'Choose a person…',
  ...props
}) {
  const field = useField(props);
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState([]);
  const { label, required, disabled } = props;

  const ids = [value].flat().filter(Boolean);
  const nameOf = (id) => [...picked, ...known].find((person) => person?.id === id)?.fullName ?? 'Someone';
  const close = () => setOpen(false);

  const pick = (person) => {
    setPicked([...picked, person]);
    if (multiple) {
      onChange(ids.includes(person.id) ? ids.filter((id) => id !== person.id) : [...ids, person.id], person);
      return;
    }
    onChange(person.id, person);
    close();
  };

  return (
    <Field {...field.frame}>
      <PickerButton
        field={field}
        text={summary(ids.map(nameOf))}
        placeholder={placeholder}
        icon="chevron-down"
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={ids.length > 0 && !required && !disabled && (() => onChange(multiple ? [] : ''))}
      />
      <Sheet
        visible={isOpen}
        scroll={false}
        title={label}
        onClose={close}
        footer={multiple && <Button title={ids.length ? `Done (${ids.length})` : 'Done'} onPress={close} />}
      >
        <PeopleSearch
          chosenIds={ids}
          exceptId={exceptId}
          approversOnly={approversOnly}
          includeLeavers={includeLeavers}
          onPick={pick}
        />
      </Sheet>
    </Field>
  );
}
