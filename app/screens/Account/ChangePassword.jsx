import { CURRENT_PASSWORD, NEW_PASSWORD } from '../../components/Auth/fields';
import { Button, Card, FormError, Screen, Text, TextField } from '../../components/common';
import useChangePassword from '../../hooks/account/useChangePassword';

export default function ChangePassword() {
  const form = useChangePassword();
  return (
    <Screen width="form">
      <Card gap="lg">
        <TextField label="Current password" {...CURRENT_PASSWORD} {...form.field('currentPassword')} />
        <TextField label="New password" {...NEW_PASSWORD} {...form.field('newPassword')} />
      </Card>
      <FormError error={form.error} />
      <Button title="Save password" size="large" loading={form.submitting} onPress={form.submit} />
      <Text variant="caption" tone="secondary" align="center">
        This signs you out on your other devices.
      </Text>
    </Screen>
  );
}
