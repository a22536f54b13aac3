import { Platform } from 'react-native';
import { COMPANY_CODE, CURRENT_PASSWORD, SIGN_IN_NAME } from '../../components/Auth/fields';
import ServerAddress from '../../components/Auth/ServerAddress';
import { Banner, Button, Card, FormError, Screen, Stack, Text, TextField } from '../../components/common';
import Logo from '../../components/Logo';
import { SPACING } from '../../constants';
import usePastedInvite from '../../hooks/account/usePastedInvite';
import useServerFacts from '../../hooks/account/useServerFacts';
import useSignIn from '../../hooks/account/useSignIn';

export default function SignIn({ navigation }) {
  const { form, expired } = useSignIn();
  const { server, companyCodeField } = usePastedInvite(form.field('companyCode'));
  // A phone may not have been given its server yet.
  const { isSetUp } = useServerFacts({ skip: Platform.OS !== 'web' });
  const { companyCode, email } = form.values;

  return (
    <Screen centered width="dialog">
      <Stack gap="sm" align="center" style={{ paddingTop: SPACING.xxl, paddingBottom: SPACING.sm }}>
        <Logo size={64} />
        <Text variant="display" level={1} align="center" style={{ marginTop: SPACING.sm }}>
          Leave Claims
        </Text>
        <Text tone="secondary" align="center">
          Your leave, claims, hours and pay documents.
        </Text>
      </Stack>
      {isSetUp === false && (
        <Banner
          title="This server has no company yet"
          message="To create yours, open the setup link that the server prints in its terminal or log each time it starts."
        />
      )}
      {expired && <Banner message="Your session has ended. Sign in to carry on where you were." />}
      {Platform.OS !== 'web' && <ServerAddress server={server} />}
      <Card gap="lg">
        <TextField {...COMPANY_CODE} {...companyCodeField} />
        <TextField {...SIGN_IN_NAME} {...form.field('email')} />
        <TextField label="Password" {...CURRENT_PASSWORD} {...form.field('password')} />
        <FormError error={form.error} />
        <Button title="Sign in" size="large" loading={form.submitting} onPress={form.submit} />
      </Card>
      <Stack gap="none" align="center">
        <Button
          title="Forgot password?"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('ForgotPassword', { companyCode, email })}
        />
        <Button
          title="Use a one-time code"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Activate', { companyCode, email })}
        />
        <Button
          title="Privacy"
          variant="plain"
          tone="neutral"
          size="small"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Stack>
    </Screen>
  );
}
