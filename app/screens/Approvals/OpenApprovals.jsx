import Inbox from '../../components/Approvals/Inbox';
import StepRow from '../../components/Approvals/StepRow';
import useInbox from '../../hooks/approvals/useInbox';
import { useOpenApprovalsInfiniteQuery } from '../../services/api/approvals';

export default function OpenApprovals() {
  const query = useOpenApprovalsInfiniteQuery();
  const inbox = useInbox(query);
  return (
    <Inbox
      inbox={inbox}
      query={query}
      sectionOf={() => 'Oldest first'}
      renderItem={(step) => (
        <StepRow step={step} note={`With ${step.approverName ?? 'the admins'}`} {...inbox.rowProps(step)} />
      )}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: 'Nothing is open',
        message: 'Every request that waits for a decision, anywhere in the company, is listed here.',
      }}
    />
  );
}
