import { setStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { Platform, Share } from 'react-native';
import { invitePath } from '../../../core/people/rules';
import { RADIUS } from '../../constants';
import useSession from '../../hooks/useSession';
import { serverUrl } from '../../services/api/client';
import { drawQrCode, printSlips } from '../../utils/inviteSlips';
import { Button, Grid, Stack, Text } from '../common';

const QR_SIDE = 208;

// One invite three ways: a QR code, a link, and the code to type.
export default function InviteCard({ person, code }) {
  const { company } = useSession();
  const [copied, setCopied] = useState(null);
  const link = serverUrl() + invitePath({ companyCode: company.code, person, code });
  const qrCode = useMemo(() => drawQrCode(link), [link]);

  const copyButton = (what, text) => (
    <Button
      variant="outline"
      title={copied === what ? 'Copied' : `Copy ${what}`}
      icon={copied === what ? 'checkmark' : 'copy-outline'}
      onPress={async () => setCopied((await setStringAsync(text)) ? what : null)}
    />
  );

  return (
    <Stack>
      <Stack align="center" gap="md">
        <Image
          source={{ uri: qrCode }}
          accessibilityLabel="QR code of the invite link"
          cachePolicy="none"
          style={{ width: QR_SIDE, height: QR_SIDE, borderRadius: RADIUS.md }}
        />
        <Text variant="title" align="center" selectable>
          {code}
        </Text>
        <Text tone="secondary" align="center">
          {`${person.fullName} scans this, opens the link, or types the code with the company code “${company.code}”. It works once, for 7 days, and is not shown again.`}
        </Text>
      </Stack>
      <Grid minWidth={130} gap="sm">
        {copyButton('link', link)}
        {copyButton('code', code)}
        <Button
          variant="outline"
          title="Print slip"
          icon="print-outline"
          onPress={() => printSlips([{ ...person, companyCode: company.code, code, link }])}
        />
        {Platform.OS !== 'web' && (
          <Button
            variant="outline"
            title="Share link"
            icon="share-outline"
            onPress={() => Share.share({ message: link })}
          />
        )}
      </Grid>
    </Stack>
  );
}
