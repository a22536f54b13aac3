import { inUseFirst } from '../../../core/common/lists';
import {
  Button,
  Columns,
  itemsOf,
  ListRow,
  QueryList,
  Screen,
  Section,
  StatusPill,
} from '../../components/common';
import Starters from '../../components/CustomFields/Starters';
import { useProfileSectionsQuery } from '../../services/api/profile';
import { sectionIcon } from '../../utils/profile';
import { describeSection, STARTERS } from '../../utils/profileSections';

export default function ProfileSections({ navigation }) {
  const query = useProfileSectionsQuery();
  const build = (params) => navigation.navigate('SectionBuilder', params);
  const add = { title: 'New section', icon: 'add', onPress: () => build() };
  const names = itemsOf(query.data).map(({ name }) => name);
  const unused = Object.entries(STARTERS).filter(([, { name }]) => !names.includes(name));
  const empty = {
    icon: 'albums-outline',
    title: 'No sections of your own yet',
    message:
      'Keep more on each person’s profile, such as a bank account. Build a section, or begin from a starter.',
    action: add,
  };

  return (
    <Screen onRefresh={query.refetch} footer={itemsOf(query.data).length > 0 && <Button {...add} />}>
      <Columns weights={[3, 2]}>
        <Section title="Your sections" description="Beside particulars, contacts and family.">
          <QueryList
            query={query}
            select={(sections) => [...sections].sort(inUseFirst)}
            empty={empty}
            renderItem={(section) => (
              <ListRow
                icon={sectionIcon(section.id)}
                title={section.name}
                subtitle={describeSection(section)}
                trailing={!section.active && <StatusPill status="inactive" label="Retired" />}
                onPress={() => build({ id: section.id })}
              />
            )}
          />
        </Section>
        {unused.length > 0 && (
          <Starters starters={Object.fromEntries(unused)} onChoose={(starter) => build({ starter })} />
        )}
      </Columns>
    </Screen>
  );
}
