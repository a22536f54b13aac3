import { useState } from 'react';
import useDebounced from '../../hooks/useDebounced';
import { useSearchPeopleInfiniteQuery } from '../../services/api/people';
import { dotted } from '../../utils/format';
import { Avatar, Icon, ListRow, QueryList, SearchField } from '../common';

export default function PeopleSearch({ chosenIds, exceptId, approversOnly, includeLeavers, onPick }) {
  const [text, setText] = useState('');
  const search = useDebounced(text.trim()) || undefined;
  const query = useSearchPeopleInfiniteQuery({ search, approversOnly, includeLeavers });

  const drawPerson = (person) => {
    const chosen = chosenIds.includes(person.id);
    return (
      <ListRow
        leading={<Avatar name={person.fullName} />}
        title={person.fullName}
        subtitle={dotted([person.employeeNumber, person.email])}
        trailing={chosen && <Icon name="checkmark-circle" tone="accent" />}
        selected={chosen}
        chevron={false}
        onPress={() => onPick(person)}
      />
    );
  };

  return (
    <>
      <SearchField
        label="Search people"
        placeholder="Name, email or number"
        value={text}
        onChange={setText}
      />
      <QueryList
        query={query}
        select={(people) => people.filter(({ id }) => id !== exceptId)}
        renderItem={drawPerson}
        empty={{
          icon: 'people-outline',
          title: 'Nobody found',
          message: approversOnly
            ? 'Only approvers and admins are listed. An admin sets the role on a person’s record.'
            : 'Try the start of a name, an email or an employee number.',
        }}
      />
    </>
  );
}
