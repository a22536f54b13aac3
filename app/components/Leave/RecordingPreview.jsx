import { useState } from 'react';
import { byText } from '../../../core/common/lists';
import { describeDays } from '../../../core/leave/rules/days';
import { plural } from '../../utils/format';
import { Card, CheckField, ListRow, SearchField, Section, Text } from '../common';

const MOST_SHOWN = 50;
const MOST_WITHOUT_SEARCH = 10;

function People({ title, people, search, renderPerson }) {
  if (people.length === 0) return null;
  const found = people
    .filter(({ fullName }) => fullName.toLowerCase().includes(search.trim().toLowerCase()))
    .sort(byText('fullName'));
  return (
    <Section title={title}>
      {found.length > 0 && <Card divided>{found.slice(0, MOST_SHOWN).map(renderPerson)}</Card>}
      {found.length === 0 && <Text tone="secondary">Nobody here matches.</Text>}
      {found.length > MOST_SHOWN && (
        <Text tone="secondary">And {found.length - MOST_SHOWN} more. Search to find someone.</Text>
      )}
    </Section>
  );
}

// What some leave would cost each person, and whom it does not fit. With `chosenIds`, people are ticked one by one.
export default function RecordingPreview({ people, chosenIds, onChoose }) {
  const [search, setSearch] = useState('');
  const fitting = people.filter(({ problem }) => !problem);
  const renderFitting = ({ id, fullName, days }) =>
    chosenIds ? (
      <CheckField
        key={id}
        label={fullName}
        hint={describeDays(days)}
        value={chosenIds.includes(id)}
        onChange={(isChosen) =>
          onChoose(isChosen ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
        }
      />
    ) : (
      <ListRow key={id} title={fullName} value={describeDays(days)} />
    );

  if (people.length === 0) return <Text tone="secondary">There is nobody here to record leave for.</Text>;
  return (
    <>
      {people.length > MOST_WITHOUT_SEARCH && (
        <SearchField label="Search people" value={search} onChange={setSearch} />
      )}
      <People
        title={chosenIds ? 'Choose people' : `To record for ${plural(fitting.length, 'person', 'people')}`}
        people={fitting}
        search={search}
        renderPerson={renderFitting}
      />
      <People
        title={`${people.length - fitting.length} left out`}
        people={people.filter(({ problem }) => problem)}
        search={search}
        renderPerson={({ id, fullName, problem }) => (
          <ListRow key={id} icon="alert-circle-outline" tone="warning" title={fullName} subtitle={problem} />
        )}
      />
    </>
  );
}
