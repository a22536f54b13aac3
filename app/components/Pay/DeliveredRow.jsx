import useCompanyTime from '../../hooks/useCompanyTime';
import { formatInstant } from '../../utils/format';
import { deliveryPill, documentTitle } from '../../utils/pay';
import { Button, ListRow, Row, StatusPill } from '../common';

// A published document as an admin sees it: what became of it, and never its content.
export default function DeliveredRow({ document, title = documentTitle(document), onWithdraw }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const { publishedAt, openedAt, withdrawnAt, withdrawalReason } = document;
  const at = (instant) => formatInstant(instant, utcOffsetMinutes);
  const history = [
    openedAt ? `Opened ${at(openedAt)}` : `Published ${at(publishedAt)}`,
    withdrawnAt && `Withdrawn ${at(withdrawnAt)}: ${withdrawalReason}`,
  ];

  return (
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
            onPress={() => onWithdraw(document)}
          />
        )
      }
    >
      <Row>
        <StatusPill {...deliveryPill(document)} />
      </Row>
    </ListRow>
  );
}
