import { useRelativesQuery } from '../../services/api/profile';
import { SECTIONS } from '../../utils/profile';
import { Card, QueryView, Section, Text } from '../common';
import RelativeRow from './RelativeRow';

// An admin's view of one employee's emergency contacts and family.
export default function EmployeeRelatives({ employeeId }) {
  return (
    <QueryView query={useRelativesQuery(employeeId)}>
      {(relatives) =>
        ['emergency', 'family'].map((section) => {
          const { title, key } = SECTIONS[section];
          return (
            <Section key={section} title={title}>
              {relatives[key].length === 0 ? (
                <Text tone="secondary">None yet. Employees add their own on the Me tab.</Text>
              ) : (
                <Card divided>
                  {relatives[key].map((row) => (
                    <RelativeRow key={row.id} section={section} row={row} />
                  ))}
                </Card>
              )}
            </Section>
          );
        })
      }
    </QueryView>
  );
}
