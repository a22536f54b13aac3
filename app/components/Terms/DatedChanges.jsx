import { formatDate } from '../../utils/format';
import { Card, DetailRow, Section } from '../common';

// What the terms of the company, a region or a schedule have been and will be, once they have changed at all.
export default function DatedChanges({ terms, describe }) {
  if (!(terms?.length > 1)) return null;
  return (
    <Section title="Timeline">
      <Card divided>
        {[...terms].reverse().map((entry) => (
          <DetailRow
            key={entry.from}
            label={entry.from ? `From ${formatDate(entry.from)}` : 'From the start'}
            value={describe(entry)}
          />
        ))}
      </Card>
    </Section>
  );
}
