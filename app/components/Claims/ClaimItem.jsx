import { useNavigation } from '@react-navigation/native';
import { itemFieldsOf } from '../../../core/claims/rules/claims';
import { describeWorking, isReduced } from '../../utils/claimsText';
import { showValue } from '../../utils/customFields';
import { dotted, formatDate, formatMoney } from '../../utils/format';
import { Banner, Card, DetailRow, Grid, Row, Stack, Text } from '../common';
import { FilePreview, FileThumbnail } from '../Files';

const FLAG_TITLES = {
  possible_duplicate: 'Possible duplicate',
  over_current_limit: 'Over the current limit',
};

/** Why less than an item's amount is paid: the yearly limit first, then each approver's cut. */
function Reductions({ item: { amount, payable, cuts }, currency }) {
  const money = (figure) => formatMoney(figure, currency);
  const withinLimit = cuts[0]?.from ?? payable;
  return (
    <>
      {withinLimit !== amount && (
        <Banner
          title="Above the yearly limit"
          message={`${money(withinLimit)} of ${money(amount)} was within it.`}
        />
      )}
      {cuts.map(({ from, to, remark, approverName }) => (
        <Banner key={to} title={`${approverName} approved ${money(to)} of ${money(from)}`} message={remark} />
      ))}
    </>
  );
}

/** A submitted item. With `showsReceipt` its receipt lies open beside it, in place of a thumbnail. */
export default function ClaimItem({ item, number, claim, showsReceipt }) {
  const navigation = useNavigation();
  const { receiptFileId, clashes } = item;
  const receipt = { fileId: receiptFileId, label: `receipt of item ${number}` };
  const notes = [`Item ${number}`, formatDate(item.date), !receiptFileId && 'No receipt'];
  const isLess = isReduced(claim) && item.payable !== item.amount;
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
                {item.amount ? formatMoney(isLess ? item.payable : item.amount, claim.currency) : 'No amount'}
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
          {!!item.taxAmount && (
            <DetailRow
              label={item.taxRate ? `Tax included, at ${item.taxRate}%` : 'Tax included'}
              value={formatMoney(item.taxPaid, claim.currency)}
            />
          )}
          {itemFieldsOf(claim.template).map((field) => (
            <DetailRow key={field.key} label={field.label} value={showValue(field, item.values)} />
          ))}
          {isLess && <Reductions item={item} currency={claim.currency} />}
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
