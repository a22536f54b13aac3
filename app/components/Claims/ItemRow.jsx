import { memo } from 'react';
import { isDate } from '../../../core/common/dates';
import { HEIGHT, SPACING } from '../../constants';
import useAttachmentUpload from '../../hooks/files/useAttachmentUpload';
import { amountOf } from '../../utils/claimsForm';
import { dotted, formatDate, formatMoney } from '../../utils/format';
import { IconButton, IconTile, ListRow, ProgressBar, Row, Stack, Text } from '../common';
import { FileThumbnail } from '../Files';

/** An item of the form while another is open. Its receipt goes on uploading. */
function ItemRow({ itemKey, number, item, template, currency, problem, hasThumbnail, onOpen, onUploaded }) {
  const { receipt, date, description } = item;
  const { status, progress, retry } = useAttachmentUpload(receipt, (uploaded) =>
    onUploaded(itemKey, uploaded),
  );
  const amount = amountOf(item, template, currency);
  const label = `receipt of item ${number}`;
  const warning = problem ?? (status === 'failed' && 'The receipt is not uploaded yet.');

  return (
    <Row gap="none" style={{ paddingStart: SPACING.lg }}>
      {receipt && hasThumbnail ? (
        <FileThumbnail attachment={receipt} label={label} size={HEIGHT.target} />
      ) : (
        <IconTile
          icon={receipt ? 'attach' : 'receipt-outline'}
          tone={receipt ? 'accent' : undefined}
          size={HEIGHT.target}
        />
      )}
      <Stack grow>
        <ListRow
          title={description || `Item ${number}`}
          subtitle={dotted([description && `Item ${number}`, isDate(date) && formatDate(date)])}
          value={amount ? formatMoney(amount, currency) : '—'}
          chevron={false}
          aria-expanded={false}
          onPress={() => onOpen(itemKey)}
          actions={
            status === 'failed' && (
              <IconButton icon="refresh" label={`Retry uploading ${label}`} onPress={retry} />
            )
          }
        >
          {status === 'uploading' && <ProgressBar value={progress} label={`Uploading ${label}`} />}
          {!!warning && (
            <Text variant="label" tone="danger">
              {warning}
            </Text>
          )}
        </ListRow>
      </Stack>
    </Row>
  );
}

export default memo(ItemRow);
