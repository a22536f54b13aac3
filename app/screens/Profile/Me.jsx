import { particularsOf, SECTION_FIELDS, SECTION_NAMES } from '../../../core/profile/rules';
import {
  Avatar,
  Columns,
  NameTitle,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components/common';
import MeMenu from '../../components/Navigation/MeMenu';
import FieldList from '../../components/Profile/FieldList';
import ProfileRecords from '../../components/Profile/ProfileRecords';
import useSession from '../../hooks/useSession';
import { useProfileQuery } from '../../services/api/profile';
import { dotted } from '../../utils/format';
import { asFields } from '../../utils/profile';

const PARTICULARS = asFields(SECTION_FIELDS.particulars);

export default function Me({ navigation }) {
  const { employee, company } = useSession();
  const query = useProfileQuery();
  const { fullName, employeeNumber } = query.data ?? employee;
  const edit = (section, rowId) => navigation.navigate('ProfileChangeForm', { section, rowId });

  return (
    <Screen onRefresh={query.refetch}>
      <Columns weights={[2, 3]}>
        <Stack gap="xl">
          <Row gap="lg">
            <Avatar name={fullName} size={64} />
            <Stack grow gap="xxs">
              <NameTitle name={fullName} />
              <Text tone="secondary">{dotted([company.name, employeeNumber])}</Text>
            </Stack>
          </Row>
          <MeMenu />
        </Stack>
        <Stack gap="xxl">
          <QueryView query={query}>
            {(me) => (
              <>
                <Section
                  title={SECTION_NAMES.particulars}
                  action={{ title: 'Edit', label: 'Edit particulars', onPress: () => edit('particulars') }}
                >
                  <FieldList
                    section="particulars"
                    fields={PARTICULARS}
                    values={particularsOf(me)}
                    pendingChanges={me.pendingChanges}
                  />
                </Section>
                <ProfileRecords profile={me} onEdit={edit} />
              </>
            )}
          </QueryView>
        </Stack>
      </Columns>
    </Screen>
  );
}
