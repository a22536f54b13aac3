import { CLAIM_STATUSES } from '../../../core/claims/rules/claims';
import { dateAtOffset } from '../../../core/common/dates';
import ClaimRow from '../../components/Claims/ClaimRow';
import { Banner, Button, Chips, QueryList, Screen } from '../../components/common';
import useClaimList from '../../hooks/claims/useClaimList';
import useCompanyTime from '../../hooks/useCompanyTime';
import { formatDate } from '../../utils/format';
import { describeStatus } from '../../utils/status';

const groupOf = (status) => (status === 'draft' ? 'Drafts' : describeStatus(status).label);

const FILTERS = [
  { value: '', label: 'All' },
  ...CLAIM_STATUSES.map((value) => ({ value, label: groupOf(value) })),
];

function noteOf({ paidOn, submittedAt, savedAt, isLocalOnly }, utcOffsetMinutes) {
  if (paidOn) return `Paid ${formatDate(paidOn)}`;
  const date = formatDate(dateAtOffset(Date.parse(submittedAt ?? savedAt), utcOffsetMinutes));
  if (submittedAt) return `Submitted ${date}`;
  return isLocalOnly ? `On this device · ${date}` : `Saved ${date}`;
}

export default function ClaimList() {
  const { query, status, setStatus, withLocalDrafts, draftsError, start, open } = useClaimList();
  const { utcOffsetMinutes } = useCompanyTime();
  const empty = {
    icon: 'receipt-outline',
    title: status ? `No ${describeStatus(status).label.toLowerCase()} claims` : 'No claims yet',
    message: 'Paid for something at work? Add the receipt and claim it back.',
    action: { title: 'Start a claim', onPress: start },
  };

  return (
    <Screen
      scroll={false}
      width="form"
      gap="md"
      footer={<Button title="New claim" icon="add" onPress={start} />}
    >
      <Chips label="Status" options={FILTERS} value={status} onChange={setStatus} />
      <QueryList
        query={query}
        select={withLocalDrafts}
        sectionOf={(claim) => groupOf(claim.status)}
        header={
          draftsError && (
            <Banner
              tone="danger"
              message="The drafts on this device could not be read. Restart the app to try again."
            />
          )
        }
        empty={empty}
        renderItem={(claim) => (
          <ClaimRow claim={claim} note={noteOf(claim, utcOffsetMinutes)} onPress={() => open(claim)} />
        )}
      />
    </Screen>
  );
}
