import { Banner, TextField } from '../../components/common';
import RequestEditor from '../../components/Leave/RequestEditor';
import WithPlanner from '../../components/Leave/WithPlanner';
import useApplication, { LEAVE_DRAFT } from '../../hooks/leave/useApplication';
import useDraft from '../../hooks/useDraft';

function Application({ planner, stored }) {
  const { plan, draftError, saveDraft } = useApplication(planner, stored);
  return (
    <RequestEditor
      plan={plan}
      submitTitle="Submit"
      notice={
        !!draftError && <Banner tone="warning" title="This draft is not saved" message={draftError.message} />
      }
      attachmentProps={{
        required: plan.count.type?.requiresAttachment,
        onBeforePick: saveDraft,
        recoveryKey: LEAVE_DRAFT,
      }}
    >
      <TextField
        label="Reason"
        multiline
        hint="Only your approvers and admins see this."
        {...plan.form.field('reason')}
      />
    </RequestEditor>
  );
}

export default function LeaveForm() {
  const stored = useDraft(LEAVE_DRAFT);
  return (
    <WithPlanner isWaiting={stored.isLoading}>
      {(planner) => <Application planner={planner} stored={stored} />}
    </WithPlanner>
  );
}
