import { useState } from 'react';
import { forgotSchema } from '../../../core/accounts/schemas';
import { COMPANY_CODE, EMAIL } from '../../components/Auth/fields';
import {
  Button,
  Card,
  EmptyState,
  FormError,
  QueryView,
  Screen,
  Text,
  TextField,
} from '../../components/common';
import useForm from '../../hooks/useForm';
import { useAskForResetMutation, useServerFactsQuery } from '../../services/api/session';

export default function ForgotPassword({ navigation, route }) {
  const { companyCode = '', email = '' } = route.params ?? {};
  const query = useServerFactsQuery();
  const [ask] = useAskForResetMutation();
  const [isSent, setSent] = useState(false);
  const form = useForm({
    schema: forgotSchema,
    initialValues: { companyCode, email },
    async onSubmit(body) {
      await ask(body).unwrap();
      setSent(true);
    },
  });
  const enterCode = {
    title: 'Use a one-time code',
    onPress: () => navigation.navigate('Activate', form.values),
  };

  function renderStep({ sendsMail }) {
    if (!sendsMail) {
      return (
        <EmptyState
          icon="key-outline"
          title="Ask your admin for a code"
          message="Your company’s server sends no mail. An admin can give you a one-time code that sets a new password."
          action={enterCode}
        />
      );
    }
    if (isSent) {
      return (
        <>
          <EmptyState
            icon="mail-outline"
            title="Check your mail"
            message={`If ${form.values.email} has an account at “${form.values.companyCode}”, a link is on its way. It works for an hour.`}
            action={enterCode}
          />
          <Button title="Change the address or ask again" variant="plain" onPress={() => setSent(false)} />
        </>
      );
    }
    return (
      <>
        <Text tone="secondary" align="center">
          You will be mailed a link that sets a new password. If you sign in without an email, ask your admin
          for a one-time code.
        </Text>
        <Card gap="lg">
          <TextField {...COMPANY_CODE} {...form.field('companyCode')} />
          <TextField {...EMAIL} {...form.field('email')} />
          <FormError error={form.error} />
          <Button title="Mail me a link" size="large" loading={form.submitting} onPress={form.submit} />
        </Card>
      </>
    );
  }

  return (
    <Screen width="dialog">
      <QueryView query={query}>{renderStep}</QueryView>
    </Screen>
  );
}
