import { actionOf } from '../../../core/profile/rules';
import useReveal from '../../hooks/profile/useReveal';
import useSession from '../../hooks/useSession';
import { changeTitle } from '../../utils/profile';
import { Banner, Section, Stack } from '../common';
import { FilePreview } from '../Files';
import Comparison from './Comparison';

function explainMasking({ canSeeWhole, attachmentId }, isOwn) {
  const what = attachmentId ? 'Sensitive values and the supporting document' : 'Sensitive values';
  if (isOwn) return `${what} are shown only to you and to an admin who is deciding this.`;
  if (canSeeWhole) return `${what} are hidden until you ask. Your look is recorded in the audit log.`;
  return `${what} are shown only to their owner and to an admin who is deciding this.`;
}

// What a request asks for and its document, as both its owner and its approvers see them.
export default function ChangeDetails({ item, action }) {
  const isOwn = item.employeeId === useSession().employee.id;
  const reveal = useReveal(`/profile-changes/${item.id}/whole`);
  const whole = item.canSeeWhole && reveal.whole;
  const toggle = {
    title: whole ? 'Hide details' : 'Show details',
    icon: whole ? 'eye-off-outline' : 'eye-outline',
    loading: reveal.isLoading,
    onPress: reveal.toggle,
  };

  return (
    <Stack gap="xxl">
      <Section
        title={changeTitle({ ...item, action: actionOf(item) })}
        description={item.relativeName}
        action={action}
      >
        {item.isSensitive && (
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            message={explainMasking(item, isOwn)}
            action={item.canSeeWhole && toggle}
          />
        )}
        <Comparison change={whole || item} />
      </Section>
      {!!item.attachmentId && (!item.isSensitive || !!whole) && (
        <Section title="Supporting document">
          <FilePreview fileId={item.attachmentId} label="Supporting document" height={320} />
        </Section>
      )}
    </Stack>
  );
}
