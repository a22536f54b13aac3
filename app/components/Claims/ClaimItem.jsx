import { useNavigation } from '@react-navigation/native';
import { describeWorking } from '../../utils/claimsText';
import { dotted, formatDate, formatMoney } from '../../utils/format';
import { Banner, Card, Grid, Row, Stack, Text } from '../common';
import { FilePreview, FileThumbnail } from '../Files';

const FLAG_TITLES = {
  possible_duplicate: 'Possible duplicate',
  over_current_limit: 'Over the current limit',
};

/** A submitted item. With `showsReceipt` its receipt lies open beside it, in place of a thumbnail. */
export default function ClaimItem({ item, number, claim, showsReceipt }) {
  const navigation = useNavigation();
  const { receiptFileId, clashes } = item;
  const receipt = { fileId: receiptFileId, label: `receipt of item ${number}` };
  const notes = [`Item ${number}`, formatDate(item.date), !receiptFileId && 'No receipt'];
  const working = describeWorking(item, claim.template, claim.currency);

  return (
    <Card>
      <Grid minWidth={240} gap="lg">
        <Stack gap="md">
          <Row align="flex-start">
            <Stack grow gap="xxs">
              <Text variant="caption" tone="secondary">
                {dotted(notes)}
              </Text>
              <Text variant="heading">
                {item.amount ? formatMoney(item.amount, claim.currency) : 'No amount'}
              </Text>
              {!!working && (
                <Text variant="label" tone="secondary">
                  {working}
                </Text>
              )}
              {!!item.description && <Text selectable>{item.description}</Text>}
            </Stack>
            {!!receiptFileId && !showsReceipt && <FileThumbnail {...receipt} size={64} />}
          </Row>
          {clashes.map(({ flag, message, claimId }) => (
            <Banner
              key={message}
              tone="warning"
              title={FLAG_TITLES[flag]}
              message={message}
              action={
                claimId && {
                  title: 'Open that claim',
                  onPress: () => navigation.push('ClaimDetail', { id: claimId }),
                }
              }
            />
          ))}
        </Stack>
        {!!receiptFileId && showsReceipt && <FilePreview {...receipt} height={320} />}
      </Grid>
    </Card>
  );
}
