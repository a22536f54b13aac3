import { useDryRunMutation } from '../../services/api/terms';
import { confirmOrStay } from '../../utils/confirm';
import { plural } from '../../utils/format';
import { describeRecounts } from '../../utils/terms';

/**
 * For a form that changes what people work. `check(method, url, body)` shows the leave that the request would
 * recount, and resolves to the body to send once the admin agrees.
 */
export default function useRecountCheck() {
  const [dryRun] = useDryRunMutation();
  return async (method, url, body) => {
    const { recounts } = await dryRun({ method, url, body }).unwrap();
    if (recounts.length === 0) return body;
    await confirmOrStay({
      title: `This recounts ${plural(recounts.length, 'leave request')}`,
      message: describeRecounts(recounts).join('\n\n'),
      confirmLabel: 'Save and recount',
    });
    return { ...body, recount: true };
  };
}
