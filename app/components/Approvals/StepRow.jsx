import { dotted } from '../../utils/format';
import { Avatar, Icon, ListRow, Row, Stack, Text } from '../common';
import Mark from '../common/Mark';
import Age from './Age';
import kinds from './kinds';

const LEADING = { width: 40, height: 40 };

// A waiting step in a list. With `checked` true or false the row is a checkbox; `note` ends its last line.
export default function StepRow({ step, checked, note, ...rest }) {
  const { icon, summarize } = kinds[step.itemType];
  const { title, subtitle } = summarize(step.summary);
  const isCheckbox = checked !== undefined;
  const place = step.stepCount > 1 && `Step ${step.stepIndex + 1} of ${step.stepCount}`;
  const aside = dotted([place, note]);

  return (
    <ListRow
      title={step.requesterName}
      leading={
        <Stack align="center" justify="center" style={LEADING}>
          {isCheckbox ? <Mark checked={checked} /> : <Avatar name={step.requesterName} tone="neutral" />}
        </Stack>
      }
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': checked, chevron: false })}
      {...rest}
    >
      <Row gap="xs" align="flex-start">
        <Icon name={icon} size="sm" tone="secondary" style={{ marginTop: 2 }} />
        <Text style={{ flex: 1 }}>{title}</Text>
      </Row>
      {!!subtitle && (
        <Text variant="label" tone="secondary">
          {subtitle}
        </Text>
      )}
      <Row wrap style={{ rowGap: 0, paddingTop: 2 }}>
        <Age since={step.submittedAt} />
        {!!aside && (
          <Text variant="caption" tone="secondary">
            {aside}
          </Text>
        )}
      </Row>
    </ListRow>
  );
}
