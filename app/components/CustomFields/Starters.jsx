import { Card, ListRow, Section } from '../common';

/** Ready-made forms to begin from, as `{key: {name, icon, about}}`. */
export default function Starters({ starters, onChoose }) {
  return (
    <Section title="Starters" description="Nothing is added until you save it.">
      <Card divided>
        {Object.entries(starters).map(([starter, { name, icon, about }]) => (
          <ListRow
            key={starter}
            icon={icon}
            title={name}
            subtitle={about}
            onPress={() => onChoose(starter)}
          />
        ))}
      </Card>
    </Section>
  );
}
