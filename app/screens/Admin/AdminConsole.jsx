import { createElement, Suspense } from 'react';
import { Columns, Screen, Section, Stack } from '../../components/common';
import MenuRows from '../../components/Navigation/MenuRows';
import componentOf from '../../navigation/componentOf';
import { useDirectory } from '../../navigation/directory';

// The groups in their order, parted where half of the rows have been placed.
function inTwoColumns(sections) {
  const columns = { first: [], second: [] };
  let placed = 0;
  for (const title of new Set(sections.map(({ group }) => group))) {
    const rows = sections.filter(({ group }) => group === title);
    columns[placed + rows.length / 2 <= sections.length / 2 ? 'first' : 'second'].push({ title, rows });
    placed += rows.length;
  }
  return Object.entries(columns);
}

export default function AdminConsole() {
  const { adminSections, adminHeader } = useDirectory();
  return (
    <Screen>
      <Suspense>{!!adminHeader && createElement(componentOf(adminHeader))}</Suspense>
      <Columns>
        {inTwoColumns(adminSections).map(([column, groups]) => (
          <Stack key={column} gap="xxl">
            {groups.map(({ title, rows }) => (
              <Section key={title} title={title}>
                <MenuRows rows={rows} />
              </Section>
            ))}
          </Stack>
        ))}
      </Columns>
    </Screen>
  );
}
