import { Button, Card, FormError, ListRow, Sheet, TextField } from '../common';

// `server` is what useServerAddress returns.
export default function ServerAddress({ server: { address, form, isOpen, open, close } }) {
  return (
    <>
      <Card divided>
        <ListRow
          icon="server-outline"
          title="Server"
          subtitle={address || 'Enter your company’s address first'}
          onPress={() => open(address)}
        />
      </Card>
      <Sheet
        visible={isOpen}
        title="Your company’s server"
        onClose={close}
        footer={<Button title="Use this server" loading={form.submitting} onPress={form.submit} />}
      >
        <TextField
          label="Server address"
          hint="You can paste your invite link here."
          placeholder="hr.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('address')}
        />
        <FormError error={form.error} />
      </Sheet>
    </>
  );
}
