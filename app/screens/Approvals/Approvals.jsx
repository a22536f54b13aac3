import Inbox from '../../components/Approvals/Inbox';
import ResultsSheet from '../../components/Approvals/ResultsSheet';
import StepRow from '../../components/Approvals/StepRow';
import { Button, Chips, Row, Text } from '../../components/common';
import { SPACING } from '../../constants';
import useQueue from '../../hooks/approvals/useQueue';
import useHeader from '../../hooks/useHeader';
import { useDeputyQuery } from '../../services/api/approvals';
import { formatDateRange } from '../../utils/format';

const TOOLBAR = { marginBottom: -SPACING.md, marginEnd: -SPACING.sm, paddingStart: SPACING.xs };

function Toolbar({ selection }) {
  const { isOn, count, isEveryChecked, start, stop, toggleAll } = selection;
  const small = { variant: 'plain', size: 'small' };
  return (
    <Row wrap gap="none" style={TOOLBAR}>
      <Text variant="label" tone="secondary" style={{ flexGrow: 1 }}>
        {isOn ? `${count} selected` : 'Oldest first'}
      </Text>
      {isOn && <Button {...small} title={isEveryChecked ? 'Clear' : 'Select all'} onPress={toggleAll} />}
      <Button {...small} title={isOn ? 'Cancel' : 'Select'} onPress={isOn ? stop : start} />
    </Row>
  );
}

function ApproveSelected({ selection: { count, approve, isSending } }) {
  return (
    <Button
      title={count > 0 ? `Approve ${count} selected` : 'Approve selected'}
      icon="checkmark-done"
      disabled={count === 0}
      loading={isSending}
      onPress={approve}
    />
  );
}

export default function Approvals({ navigation }) {
  const { query, inbox, kind, filters, filterBy, rowProps, selection, results, closeResults } = useQueue();
  const deputy = useDeputyQuery().data?.deputy;
  const openDeputy = () => navigation.navigate('Deputy');
  useHeader({ actions: [{ icon: 'people-outline', label: 'Deputy', onPress: openDeputy }] });

  return (
    <Inbox
      inbox={inbox}
      query={query}
      header={(inbox.steps.length > 1 || selection.isOn) && <Toolbar selection={selection} />}
      footer={selection.isOn && <ApproveSelected selection={selection} />}
      renderItem={(step) => <StepRow step={step} {...rowProps(step)} />}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: 'Nothing is waiting',
        message: 'Requests appear here as soon as they reach you.',
        action: deputy ? undefined : { title: 'Going away? Name a deputy', onPress: openDeputy },
      }}
    >
      {!!deputy && (
        <Text variant="label" tone="info">
          {deputy.deputyName} stands in for you, {formatDateRange(deputy.startDate, deputy.endDate)}.
        </Text>
      )}
      {filters.length > 1 && (
        <Chips label="Kind of request" options={filters} value={kind} onChange={filterBy} />
      )}
      {!!results && <ResultsSheet results={results} onClose={closeResults} />}
    </Inbox>
  );
}
