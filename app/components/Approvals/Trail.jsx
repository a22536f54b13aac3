import { Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants';
import useClockReading from '../../hooks/useClockReading';
import useCompanyTime from '../../hooks/useCompanyTime';
import useTheme from '../../hooks/useTheme';
import { holderOf } from '../../utils/approvals';
import { formatAge, formatInstant } from '../../utils/format';
import { Card, Section, Text } from '../common';
import ChainLink from './ChainLink';
import RouteNote from './RouteNote';

const REMARK = { borderRadius: RADIUS.md, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm };

const isAdminAction = (step) => step.approverRule === 'admin_action';

function lookOf(step) {
  const who = holderOf(step);
  if (isAdminAction(step)) return { icon: 'shield-checkmark', tone: 'info', title: `Changed by ${who}` };
  if (step.decision === 'pending' && !step.reachedAt) {
    return { number: step.stepIndex + 1, title: `Then ${who}`, isQuiet: true };
  }
  return {
    pending: { icon: 'time', tone: 'warning', title: `Waiting for ${who}` },
    approved: { icon: 'checkmark', tone: 'success', title: `Approved by ${who}` },
    rejected: { icon: 'close', tone: 'danger', title: `Rejected by ${who}` },
    withdrawn: { icon: 'arrow-undo', title: `Withdrawn while with ${who}` },
    skipped: { icon: 'remove', title: `Did not reach ${who}`, isQuiet: true },
  }[step.decision];
}

function Waited({ since }) {
  return useClockReading(() => `For ${formatAge(since)}`);
}

function Entry({ title, isQuiet, when, notes = [], remark, ...node }) {
  const { colors } = useTheme();
  return (
    <ChainLink {...node}>
      <Text variant={isQuiet ? 'body' : 'strong'} tone={isQuiet ? 'secondary' : undefined}>
        {title}
      </Text>
      {!!when && (
        <Text variant="label" tone="secondary">
          {when}
        </Text>
      )}
      {notes.map(({ at, text }) => (
        <RouteNote key={at + text}>{text}</RouteNote>
      ))}
      {!!remark && (
        <View style={[REMARK, { backgroundColor: colors.field }]}>
          <Text selectable>{remark}</Text>
        </View>
      )}
    </ChainLink>
  );
}

// An item's `trail`, as a section of its own with its heading. Draws nothing for an item never submitted.
export default function Trail({ trail, title = 'Approval trail' }) {
  const { utcOffsetMinutes } = useCompanyTime();
  if (!trail?.length) return null;
  const at = (instant) => formatInstant(instant, utcOffsetMinutes);

  return (
    <Section title={title}>
      <Card role="list" gap="none">
        {trail.map((step, index) => (
          <Fragment key={step.id}>
            {step.stepIndex === 0 && !isAdminAction(step) && (
              <Entry
                icon="paper-plane"
                tone="info"
                title={step.itemType === 'leave_cancellation' ? 'Cancellation asked for' : 'Submitted'}
                when={at(step.submittedAt)}
              />
            )}
            <Entry
              {...lookOf(step)}
              when={step.decidedAt ? at(step.decidedAt) : step.reachedAt && <Waited since={step.reachedAt} />}
              notes={step.notes}
              remark={step.remark}
              isLast={index === trail.length - 1}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
