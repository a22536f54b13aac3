import { formatDateRange, formatDays, plural } from '../../utils/format';
import kinds from '../Approvals/kinds';
import { Banner, Card, DetailRow, ListRow, Section, Text } from '../common';

function Findings({ title, description, nothing, children }) {
  return (
    <Section title={title} description={children.length > 0 && description}>
      {children.length > 0 ? <Card divided>{children}</Card> : <Text tone="secondary">{nothing}</Text>}
    </Section>
  );
}

export default function LeaverFindings({ review: { openItems, futureLeave, balances, reportCount } }) {
  return (
    <>
      {reportCount > 0 && (
        <Banner
          tone="warning"
          title={`They manage ${plural(reportCount, 'person', 'people')}`}
          message="Those people’s requests go to the admins until they have a new manager."
        />
      )}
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
        description="These days are cancelled and given back."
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
        description="Of the whole year’s entitlement, with those days given back."
        nothing="They have no leave balance."
      >
        {balances
          .filter(({ available }) => available !== null)
          .map(({ leaveTypeId, name, available }) => (
            <DetailRow key={leaveTypeId} label={name} value={formatDays(available)} strong />
          ))}
      </Findings>
    </>
  );
}
