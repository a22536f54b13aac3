import { useState } from 'react';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useWithdrawPayDocumentMutation } from '../../services/api/pay';
import { formatInstant } from '../../utils/format';
import { deliveryPill, documentTitle } from '../../utils/pay';
import { Button, ListRow, Row, StatusPill } from '../common';
import WithdrawSheet from './WithdrawSheet';

// A published document as an admin sees it: what became of it, and never its content.
export default function DeliveredRow({ document, fullName, title = documentTitle(document) }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const [withdraw] = useWithdrawPayDocumentMutation();
  // Lists reuse their rows, so the sheet is tied to the document that it was opened for.
  const [withdrawingId, setWithdrawingId] = useState(null);
  const { id, publishedAt, openedAt, withdrawnAt, withdrawalReason } = document;
  const at = (instant) => formatInstant(instant, utcOffsetMinutes);
  const history = [
    openedAt ? `Opened ${at(openedAt)}` : `Published ${at(publishedAt)}`,
    withdrawnAt && `Withdrawn ${at(withdrawnAt)}: ${withdrawalReason}`,
  ];

  return (
    <>
      <ListRow
        title={title}
        subtitle={history.filter(Boolean).join('\n')}
        actions={
          !withdrawnAt && (
            <Button
              title="Withdraw"
              label={`Withdraw ${title}`}
              variant="plain"
              tone="danger"
              size="small"
              onPress={() => setWithdrawingId(id)}
            />
          )
        }
      >
        <Row>
          <StatusPill {...deliveryPill(document)} />
        </Row>
      </ListRow>
      {withdrawingId === id && (
        <WithdrawSheet
          title={`Withdraw from ${fullName}`}
          opened={openedAt && `${fullName} opened it on ${at(openedAt)}`}
          withdraw={(body) => withdraw({ id, ...body })}
          onClose={() => setWithdrawingId(null)}
        />
      )}
    </>
  );
}
