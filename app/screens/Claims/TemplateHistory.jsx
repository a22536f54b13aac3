import Sentences from '../../components/Claims/Sentences';
import { ListRow, QueryList, Screen, StatusPill } from '../../components/common';
import useCompanyTime from '../../hooks/useCompanyTime';
import useSession from '../../hooks/useSession';
import { useClaimTemplateVersionsInfiniteQuery } from '../../services/api/claims';
import { describeRules } from '../../utils/claimsText';
import { formatInstant } from '../../utils/format';

function describeVersion(template, currency) {
  const { version, name, fields, changes } = template;
  if (version > 1) return changes.length > 0 ? changes : ['Saved with nothing changed'];
  const labels = fields.map(({ label }) => label).join(', ');
  return [
    `Created as “${name}”`,
    describeRules(template, currency),
    labels ? `Fields: ${labels}` : 'No fields',
  ];
}

export default function TemplateHistory({ route }) {
  const query = useClaimTemplateVersionsInfiniteQuery(route.params.id);
  const { currency } = useSession().company;
  const { utcOffsetMinutes } = useCompanyTime();
  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        keyOf={({ version }) => version}
        renderItem={(template, index) => (
          <ListRow
            title={`Version ${template.version}`}
            subtitle={`${template.savedByName} · ${formatInstant(template.savedAt, utcOffsetMinutes)}`}
            trailing={index === 0 && <StatusPill label="Current" tone="success" />}
          >
            <Sentences list={describeVersion(template, currency)} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
