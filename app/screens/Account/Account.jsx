import { InstallRow } from '../../components/Account/Installing';
import ResetNotice from '../../components/Account/ResetNotice';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Screen,
  Section,
  SegmentedControl,
  Stack,
  Text,
} from '../../components/common';
import useAccount from '../../hooks/account/useAccount';

const THEME_MODES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function Account({ navigation }) {
  const { employee, company, themeMode, setThemeMode, signOut } = useAccount();
  return (
    <Screen width="form" gap="xxl">
      <Card divided>
        <ListRow
          leading={<Avatar name={employee.fullName} size={48} />}
          title={employee.fullName}
          subtitle={employee.email ?? employee.employeeNumber}
        >
          <Text variant="label" tone="secondary">{`${company.name} · company code ${company.code}`}</Text>
        </ListRow>
      </Card>
      <ResetNotice />
      <Section title="Theme">
        <SegmentedControl label="Theme" options={THEME_MODES} value={themeMode} onChange={setThemeMode} />
      </Section>
      <Card divided>
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <InstallRow />
      <Stack gap="sm">
        <Button title="Sign out" icon="log-out-outline" variant="outline" tone="danger" onPress={signOut} />
        <Text variant="caption" tone="secondary" align="center">
          Your drafts and queued clock events wait on this device until you sign in again.
        </Text>
      </Stack>
    </Screen>
  );
}
