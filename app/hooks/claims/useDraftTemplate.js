import { useState } from 'react';
import { describeDifferences, moveToVersion } from '../../../core/claims/rules/versions';
import { useClaimTemplateQuery } from '../../services/api/claims';
import { toClaimValues, toFormFields, toFormItem } from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import useSession from '../useSession';

/** The version that a draft is on, and how today's differs. */
export default function useDraftTemplate(initial) {
  const { currency } = useSession().company;
  const [template, setTemplate] = useState(initial);
  const fetched = useClaimTemplateQuery(initial.id).data;
  const current = fetched?.version > template.version ? fetched : template;

  async function moveToCurrent(form) {
    const { fields, items } = form.values;
    const moved = moveToVersion(
      { values: toClaimValues(fields, template), items: Object.values(items) },
      template,
      current,
      currency,
    );
    const question = {
      title: 'Move to the new version?',
      message: `What you entered for these no longer fits: ${moved.lost.join(', ')}.`,
      confirmLabel: 'Move anyway',
    };
    if (moved.lost.length > 0 && !(await confirm(question))) return;
    setTemplate(current);
    form.setValues({
      fields: toFormFields(moved.values),
      items: Object.fromEntries(
        Object.keys(items).map((key, index) => [key, toFormItem(moved.items[index])]),
      ),
    });
  }

  return {
    template,
    current,
    changes: current === template ? [] : describeDifferences(template, current, currency),
    moveToCurrent,
  };
}
