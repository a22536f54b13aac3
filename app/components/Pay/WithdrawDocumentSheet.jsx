import useCompanyTime from '../../hooks/useCompanyTime';
import { useWithdrawPayDocumentMutation } from '../../services/api/pay';
import { formatInstant } from '../../utils/format';
import WithdrawSheet from './WithdrawSheet';

export default function WithdrawDocumentSheet({ document: { id, openedAt }, fullName, onClose }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const [withdraw] = useWithdrawPayDocumentMutation();
  return (
    <WithdrawSheet
      title={`Withdraw from ${fullName}`}
      opened={openedAt && `${fullName} opened it on ${formatInstant(openedAt, utcOffsetMinutes)}`}
      withdraw={(body) => withdraw({ id, ...body })}
      onClose={onClose}
    />
  );
}
