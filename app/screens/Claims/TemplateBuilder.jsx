import { skipToken } from '@reduxjs/toolkit/query';
import Builder from '../../components/Claims/Builder';
import Opening from '../../components/Opening';
import useFreshAnswer from '../../hooks/useFreshAnswer';
import useRefreshInView from '../../hooks/useRefreshInView';
import { useClaimTemplateQuery } from '../../services/api/claims';
import { STARTERS } from '../../utils/claimsTemplates';

const copyOfTemplate = ({ id, version, active, name, ...settings }) => ({
  ...settings,
  name: `${name} (copy)`,
});

/** Edits the template `id`, or starts a new one: blank, from a `starter`, or as a `copyOf` another. */
export default function TemplateBuilder({ route }) {
  const { id, copyOf, starter } = route.params ?? {};
  const query = useClaimTemplateQuery(id ?? copyOf ?? skipToken);
  const stored = useFreshAnswer(query);
  useRefreshInView(query);
  if (!id && !copyOf) return <Builder source={STARTERS[starter] ?? {}} />;
  if (!stored) return <Opening query={query} />;
  return <Builder source={id ? query.currentData : copyOfTemplate(stored)} />;
}
