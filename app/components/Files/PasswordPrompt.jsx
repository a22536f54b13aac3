import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, WIDTH } from '../../constants';
import { Button, Card, ListRow, TextField } from '../common';

const styles = StyleSheet.create({
  // Near the top, where the keyboard cannot cover it.
  area: { alignItems: 'center', padding: SPACING.lg },
  card: { width: '100%', maxWidth: WIDTH.dialog },
});

export default function PasswordPrompt({ wasRefused, onSubmit }) {
  const [password, setPassword] = useState('');
  const submit = () => password && onSubmit(password);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.area}>
      <Card gap="lg" style={styles.card}>
        <ListRow
          icon="lock-closed-outline"
          tone="accent"
          title="This PDF is protected"
          subtitle="Its password comes from whoever issued it. It is not your sign-in password."
        />
        <TextField
          label="Document password"
          value={password}
          onChange={setPassword}
          error={wasRefused && !password ? 'That password did not open it. Try again.' : undefined}
          secureTextEntry
          autoFocus
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <Button title="Open" disabled={!password} onPress={submit} />
      </Card>
    </ScrollView>
  );
}
