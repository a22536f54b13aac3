import { Suspense } from 'react';
import { Grid, Screen, Section } from '../../components/common';
import MenuRows from '../../components/Navigation/MenuRows';
import componentOf from '../../navigation/componentOf';
import { useDirectory } from '../../navigation/directory';

export default function AdminConsole() {
  const { adminSections, adminHeader } = useDirectory();
  const Header = adminHeader && componentOf(adminHeader);
  const groups = [...new Set(adminSections.map(({ group }) => group))];

  return (
    <Screen>
      <Suspense>{Header && <Header />}</Suspense>
      <Grid minWidth={380} gap="xxl">
        {groups.map((group) => (
          <Section key={group} title={group}>
            <MenuRows rows={adminSections.filter((section) => section.group === group)} />
          </Section>
        ))}
      </Grid>
    </Screen>
  );
}
