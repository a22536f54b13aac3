import { COMPANY_CODE, SIGN_IN_NAME, NEW_PASSWORD } from '../../components/Auth/fields';
import { Banner, Button, Card, FormError, Screen, Text, TextField } from '../../components/common';
import useActivate from '../../hooks/account/useActivate';
import useSession from '../../hooks/useSession';

export default function Activate({ route }) {
  const form = useActivate(route.params);
  const { employee } = useSession();

  return (
    <Screen width="dialog">
      <Text tone="secondary" align="center">
        {route.params?.code
          ? 'Choose a password, and you are in.'
          : 'Ask your admin for a one-time code. It sets your first password, or replaces a forgotten one.'}
      </Text>
      {!!employee && <Banner message={`${employee.fullName} is signed in here, and will be signed out.`} />}
      <Card gap="lg">
        <TextField {...COMPANY_CODE} {...form.field('companyCode')} />
        <TextField {...SIGN_IN_NAME} {...form.field('email')} />
        <TextField
          label="One-time code"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="one-time-code"
          {...form.field('code')}
        />
        <TextField
          label="New password"
          autoFocus={!!route.params?.code}
          {...NEW_PASSWORD}
          {...form.field('password')}
        />
        <FormError error={form.error} />
        <Button title="Activate" size="large" loading={form.submitting} onPress={form.submit} />
      </Card>
    </Screen>
  );
}
