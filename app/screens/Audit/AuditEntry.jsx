import { describeMove, labelOf, THE_SERVER } from '../../../core/audit/rules';
import { Request } from '../../components/Approvals/StepDetail';
import { Button, Card, DetailRow, QueryView, Screen, Section } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import { useAuditEntryQuery } from '../../services/api/audit';
import { formatInstant } from '../../utils/format';

export default function AuditEntry({ navigation, route }) {
  const { utcOffsetMinutes } = useCompanyTime();
  const query = useAuditEntryQuery(route.params.id);

  return (
    <Screen width="form" gap="xxl" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({
          action,
          at,
          actorName,
          onBehalfOf,
          subjectId,
          subjectName,
          remark,
          changes,
          request,
          document: title,
        }) => (
          <>
            <Section title={action} description={formatInstant(at, utcOffsetMinutes)}>
              <Card divided>
                <DetailRow label="By" value={actorName ?? THE_SERVER} />
                {!!onBehalfOf && <DetailRow label="As deputy of" value={onBehalfOf} />}
                {!!subjectName && <DetailRow label="About" value={subjectName} />}
                {!!title && <DetailRow label="Document" value={title} />}
                {!!remark && <DetailRow label="Remark" value={remark} />}
                {Object.entries(changes ?? {}).map(([field, change]) => (
                  <DetailRow key={field} label={labelOf(field)} value={describeMove(field, change)} />
                ))}
              </Card>
              {!!subjectName && (
                <Button
                  title="Open the employee’s record"
                  variant="outline"
                  icon="person-outline"
                  onPress={() => navigation.navigate('Employee', { id: subjectId })}
                />
              )}
            </Section>
            {!!request && <Request step={request} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
