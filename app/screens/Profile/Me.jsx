import { Avatar, Columns, NameTitle, QueryView, Row, Screen, Stack, Text } from '../../components/common';
import MeMenu from '../../components/Navigation/MeMenu';
import Particulars from '../../components/Profile/Particulars';
import Relatives from '../../components/Profile/Relatives';
import useSession from '../../hooks/useSession';
import { useMeQuery } from '../../services/api/profile';
import { dotted } from '../../utils/format';

export default function Me({ navigation }) {
  const { employee, company } = useSession();
  const query = useMeQuery();
  const { fullName, employeeNumber } = query.data ?? employee;
  const editing = (section) => (rowId) => navigation.navigate('ProfileChangeForm', { section, rowId });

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
                <Particulars me={me} onEdit={editing('particulars')} />
                <Relatives me={me} section="emergency" onEdit={editing('emergency')} />
                <Relatives me={me} section="family" onEdit={editing('family')} />
              </>
            )}
          </QueryView>
        </Stack>
      </Columns>
    </Screen>
  );
}
