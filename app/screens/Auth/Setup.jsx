import CurrencyField from '../../components/Account/CurrencyField';
import TimeZoneField from '../../components/Account/TimeZoneField';
import { COMPANY_CODE, EMAIL, NEW_PASSWORD } from '../../components/Auth/fields';
import {
  Button,
  Card,
  EmptyState,
  FormError,
  Grid,
  Screen,
  Section,
  TextField,
} from '../../components/common';
import useServerFacts from '../../hooks/account/useServerFacts';
import useSetup from '../../hooks/account/useSetup';

export default function Setup({ navigation, route }) {
  const token = route.params?.token;
  const form = useSetup(token);
  // Asked once, so that the form stays for a retry when its own answer is lost.
  const { isSetUp } = useServerFacts({ refetchOnFocus: false, refetchOnReconnect: false });

  if (isSetUp) {
    return (
      <Screen width="form">
        <EmptyState
          icon="checkmark-circle-outline"
          title="This setup link has been used"
          message="The server already has a company. Sign in, or ask its admin for an invite."
          action={{ title: 'Open the app', onPress: () => navigation.popToTop() }}
        />
      </Screen>
    );
  }

  if (!token) {
    return (
      <Screen width="form">
        <EmptyState
          icon="key-outline"
          title="Open the setup link"
          message="A server without a company prints a one-time link when it starts. Only that link can create one."
        />
      </Screen>
    );
  }

  return (
    <Screen width="form" gap="xxl">
      <Section title="Your company">
        <Card gap="lg">
          <TextField label="Company name" autoComplete="organization" {...form.field('name')} />
          <TextField
            {...COMPANY_CODE}
            hint="A short word, such as acme, that staff type to sign in. It cannot be changed."
            {...form.field('code')}
          />
          <Grid minWidth={240} gap="lg">
            <TimeZoneField {...form.field('timezone')} />
            <CurrencyField hint="Claims are paid in it." {...form.field('currency')} />
          </Grid>
        </Card>
      </Section>
      <Section title="You, its first admin">
        <Card gap="lg">
          <TextField label="Your name" autoComplete="name" {...form.field('adminName')} />
          <TextField {...EMAIL} {...form.field('adminEmail')} />
          <TextField label="Password" {...NEW_PASSWORD} {...form.field('password')} />
        </Card>
      </Section>
      <FormError error={form.error} />
      <Button title="Create company" size="large" loading={form.submitting} onPress={form.submit} />
    </Screen>
  );
}
