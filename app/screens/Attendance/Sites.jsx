import { inUseFirst } from '../../../core/common/lists';
import { Button, ListRow, QueryList, Screen, Text } from '../../components/common';
import { useSitesQuery } from '../../services/api/attendance';
import { formatCoordinates, formatDistance } from '../../utils/attendance';
import { dotted } from '../../utils/format';

const describe = (site) =>
  dotted([
    `${formatDistance(site.radiusM)} around ${formatCoordinates(site)}`,
    site.selfieRequired && 'Selfie required',
  ]);

export default function Sites({ navigation }) {
  const query = useSitesQuery();
  const add = { title: 'Add a site', icon: 'add', onPress: () => navigation.navigate('SiteForm') };
  const hasSites = query.data?.length > 0;
  return (
    <Screen scroll={false} width="form" footer={hasSites && <Button {...add} />}>
      <QueryList
        query={query}
        select={(sites) => [...sites].sort(inUseFirst)}
        sectionOf={({ active }) => (active ? 'In use' : 'Retired')}
        renderItem={(site) => (
          <ListRow
            icon="location-outline"
            tone={site.active ? 'accent' : 'neutral'}
            title={site.name}
            subtitle={describe(site)}
            onPress={() => navigation.navigate('SiteForm', { id: site.id })}
          />
        )}
        footer={
          hasSites && (
            <Text variant="label" tone="secondary">
              Everyone can clock at every site, unless you choose sites for them under Employees.
            </Text>
          )
        }
        empty={{
          icon: 'location-outline',
          title: 'No sites yet',
          message: 'A site is a pin and a radius. Clocking outside every site is allowed, and flagged.',
          action: add,
        }}
      />
    </Screen>
  );
}
