import { isAllowance } from '../../../core/leave/rules/balance';
import { formatDateRange, formatDays } from '../../utils/format';
import kinds from '../Approvals/kinds';
import { Banner, Card, DetailRow, ListRow, Section, Text } from '../common';
import Handover from './Handover';

function Findings({ title, description, nothing, children }) {
  return (
    <Section title={title} description={children.length > 0 && description}>
      {children.length > 0 ? <Card divided>{children}</Card> : <Text tone="secondary">{nothing}</Text>}
    </Section>
  );
}

export default function LeaverFindings({ employee, review }) {
  const { openItems, openShift, futureLeave, balances, reportCount, waitingSteps } = review;
  return (
    <>
      {!!openShift && (
        <Banner
          tone="warning"
          title="They are clocked in"
          message="While they can sign in, they can still clock out. Otherwise, end the shift in their timesheet."
        />
      )}
      {reportCount + waitingSteps.length > 0 && <Handover employee={employee} review={review} />}
      <Findings
        title="Open items"
        description="These stay to be decided, except leave after the last day."
        nothing="Nothing of theirs awaits a decision."
      >
        {openItems.map(({ itemType, itemId, summary }) => (
          <ListRow key={itemId} icon={kinds[itemType].icon} {...kinds[itemType].summarize(summary)} />
        ))}
      </Findings>
      <Findings
        title="Leave after the last day"
        description="These days are cancelled and given back once the last day has passed. The final balance already allows for that."
        nothing="They have none."
      >
        {futureLeave.map(({ id, leaveTypeName, startDate, endDate, daysAfter }) => (
          <ListRow
            key={id}
            title={leaveTypeName}
            subtitle={formatDateRange(startDate, endDate)}
            value={formatDays(daysAfter)}
          />
        ))}
      </Findings>
      <Findings
        title="Final balance"
        description="What they earn up to their last day, less the leave that they keep. Below 0, they have taken more than they earned."
        nothing="They have no leave balance."
      >
        {balances
          .filter(({ available }) => available !== null)
          .map(({ leaveTypeId, name, available, ...balance }) => (
            <DetailRow
              key={leaveTypeId}
              label={isAllowance(balance) ? `${name} (a fixed allowance, not earned)` : name}
              value={formatDays(available)}
              tone={available < 0 ? 'danger' : undefined}
              strong={!isAllowance(balance)}
            />
          ))}
      </Findings>
    </>
  );
}
