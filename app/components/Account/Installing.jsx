import { useState } from 'react';
import { SPACING } from '../../constants';
import usePreferences from '../../hooks/usePreferences';
import { ADVICE, promptToInstall } from '../../services/browser';
import { Banner, Button, Card, ListRow, Row, Sheet, Stack, Text } from '../common';

const TITLE = ADVICE.isPhone ? 'Add to your Home Screen' : 'Install this app';
const REASON = ADVICE.erasesStorage
  ? 'Otherwise this browser erases your drafts and queued clock events after 7 days without a visit.'
  : 'It opens with one tap, and works without a connection.';

function StepsSheet({ visible, onClose }) {
  return (
    <Sheet
      visible={visible}
      title={TITLE}
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <Stack role="list" gap="md">
        {ADVICE.installSteps.map((step, index) => (
          <Row key={step} role="listitem" align="flex-start">
            <Text variant="strong" tone="accent" style={{ flexShrink: 0 }}>{`${index + 1}.`}</Text>
            <Text>{step}</Text>
          </Row>
        ))}
      </Stack>
      {ADVICE.erasesStorage && (
        <Text tone="secondary">
          Then open it from its icon, and sign in. Drafts and queued clock events stay in this browser, so
          send them from here first.
        </Text>
      )}
    </Sheet>
  );
}

/** The row on the Account screen. */
export function InstallRow() {
  const [isOpen, setOpen] = useState(false);
  if (!ADVICE.installSteps) return null;
  return (
    <>
      <Card divided>
        <ListRow
          icon="download-outline"
          title={TITLE}
          subtitle={REASON}
          onPress={() => setOpen(!promptToInstall())}
        />
      </Card>
      <StepsSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}

/** The offer on Home, in a phone's browser, until it is taken or declined. */
export function InstallOffer() {
  const [{ installAnswered }, changePreferences] = usePreferences();
  const [isOpen, setOpen] = useState(false);
  if (!ADVICE.installSteps || !ADVICE.isPhone || installAnswered) return null;

  const dismiss = () => changePreferences({ installAnswered: true });
  const install = () => (promptToInstall() ? dismiss() : setOpen(true));
  return (
    <>
      <Banner icon="download-outline" title={TITLE} message={REASON}>
        <Row wrap gap="sm" style={{ marginTop: SPACING.sm }}>
          <Button title="Add it" variant="outline" size="small" onPress={install} />
          <Button title="Not now" variant="plain" tone="neutral" size="small" onPress={dismiss} />
        </Row>
      </Banner>
      <StepsSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
