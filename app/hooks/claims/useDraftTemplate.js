import { useState } from 'react';
import { withCurrentRates } from '../../../core/claims/rules/rates';
import { describeDifferences } from '../../../core/claims/rules/versions';
import { useClaimTemplateQuery } from '../../services/api/claims';
import { moveForm } from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import useSession from '../useSession';

/** The version that a draft is on, and how today's differs. */
export default function useDraftTemplate(initial) {
  const { currency } = useSession().company;
  const [held, setTemplate] = useState(initial);
  const fetched = useClaimTemplateQuery(initial.id).data;
  const current = fetched?.version > held.version ? fetched : held;
  const template = withCurrentRates(held, current);

  async function moveToCurrent(form) {
    const moved = moveForm(form.values, template, current, currency);
    const question = {
      title: 'Move to the new version?',
      message: `What you entered for these no longer fits: ${moved.lost.join(', ')}.`,
      confirmLabel: 'Move anyway',
    };
    if (moved.lost.length > 0 && !(await confirm(question))) return;
    setTemplate(current);
    form.setValues(moved.values);
  }

  return {
    template,
    current,
    changes: current === held ? [] : describeDifferences(template, current, currency),
    moveToCurrent,
  };
}
