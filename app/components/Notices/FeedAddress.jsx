import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Banner, Button, Card, Stack, Text } from '../common';

export default function FeedAddress({ address }) {
  const [isCopied, setCopied] = useState(false);
  return (
    <Stack>
      <Text tone="secondary">
        In your calendar app, add a calendar from the web or by URL, and paste this address.
      </Text>
      <Card>
        <Text variant="label" selectable>
          {address}
        </Text>
      </Card>
      <Button
        title={isCopied ? 'Copied' : 'Copy address'}
        icon={isCopied ? 'checkmark' : 'copy-outline'}
        onPress={async () => setCopied(await setStringAsync(address))}
      />
      <Banner
        tone="warning"
        message="The address is not shown again. Whoever has it, your calendar’s provider included, sees who is away and when."
      />
    </Stack>
  );
}
