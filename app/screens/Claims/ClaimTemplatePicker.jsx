import { useNavigation } from '@react-navigation/native';
import { byText } from '../../../core/common/lists';
import Allowance from '../../components/Claims/Allowance';
import { ListRow, QueryList, Screen } from '../../components/common';
import useSession from '../../hooks/useSession';
import { useActiveClaimTemplates, useClaimAllowancesQuery } from '../../services/api/claims';
import { describeRules, templateIcon } from '../../utils/claimsText';
import newId from '../../utils/newId';

export default function ClaimTemplatePicker() {
  const navigation = useNavigation();
  const { company, isAdmin } = useSession();
  const query = useActiveClaimTemplates();
  const allowances = useClaimAllowancesQuery().data?.items ?? [];
  const empty = {
    icon: 'receipt-outline',
    title: 'No claim forms yet',
    message: isAdmin
      ? 'Add a template, and everyone can claim with it.'
      : 'Ask your admin to add a claim template.',
    action: isAdmin && { title: 'Add a template', onPress: () => navigation.navigate('ClaimTemplates') },
  };

  return (
    <Screen scroll={false} width="form">
      <QueryList
        query={query}
        select={(templates) => [...templates].sort(byText('name'))}
        sectionOf={() => 'What are you claiming for?'}
        empty={empty}
        renderItem={(template) => (
          <ListRow
            icon={templateIcon(template)}
            title={template.name}
            subtitle={describeRules(template, company.currency)}
            onPress={() => navigation.replace('ClaimForm', { draftKey: newId(), templateId: template.id })}
          >
            {allowances
              .filter(({ templateId }) => templateId === template.id)
              .map((allowance) => (
                <Allowance key={allowance.from} allowance={allowance} currency={company.currency} />
              ))}
          </ListRow>
        )}
      />
    </Screen>
  );
}
