import { useNavigation } from '@react-navigation/native';
import { inUseFirst } from '../../../core/common/lists';
import {
  Button,
  Columns,
  itemsOf,
  ListRow,
  QueryList,
  Screen,
  Section,
  StatusPill,
} from '../../components/common';
import Starters from '../../components/CustomFields/Starters';
import useSession from '../../hooks/useSession';
import { useClaimTemplatesInfiniteQuery } from '../../services/api/claims';
import { STARTERS } from '../../utils/claimsTemplates';
import { describeRules, templateIcon } from '../../utils/claimsText';

export default function ClaimTemplates() {
  const navigation = useNavigation();
  const { currency } = useSession().company;
  const query = useClaimTemplatesInfiniteQuery();
  const build = (params) => navigation.navigate('TemplateBuilder', params);
  const add = { title: 'New template', icon: 'add', onPress: () => build() };
  const empty = {
    icon: 'document-text-outline',
    title: 'No claim templates yet',
    message: 'A template is the form that employees fill in. Build your own, or begin from a starter.',
    action: add,
  };

  return (
    <Screen onRefresh={query.refetch} footer={itemsOf(query.data).length > 0 && <Button {...add} />}>
      <Columns weights={[3, 2]}>
        <Section title="Your templates" description="The forms that employees choose from.">
          <QueryList
            query={query}
            select={(templates) => [...templates].sort(inUseFirst)}
            empty={empty}
            renderItem={(template) => (
              <ListRow
                icon={templateIcon(template)}
                title={template.name}
                subtitle={`Version ${template.version} · ${describeRules(template, currency)}`}
                trailing={!template.active && <StatusPill status="inactive" label="Retired" />}
                onPress={() => build({ id: template.id })}
              />
            )}
          />
        </Section>
        <Starters starters={STARTERS} onChoose={(starter) => build({ starter })} />
      </Columns>
    </Screen>
  );
}
