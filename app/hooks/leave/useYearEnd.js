import { addDays, yearOf } from '../../../core/common/dates';
import { useRunYearEndMutation, useYearEndInfiniteQuery } from '../../services/api/leave';
import { plural } from '../../utils/format';
import useAction from '../useAction';
import useCompanyTime from '../useCompanyTime';
import useYearParam from './useYearParam';

// The year to close is the one whose end is nearest.
const HALF_A_YEAR = 182;
export const yearToClose = (today) => yearOf(addDays(today, -HALF_A_YEAR));

function describeOutcome({ year, closed, heldBack }) {
  return {
    tone: heldBack ? 'warning' : 'success',
    title: closed ? `${year} closed for ${plural(closed, 'person', 'people')}` : 'Nothing needed changing',
    message: heldBack
      ? `${plural(heldBack, 'person', 'people')} kept the earlier cap. The list says why.`
      : undefined,
  };
}

export default function useYearEnd() {
  const { today } = useCompanyTime();
  const [year, setYear] = useYearParam(yearToClose(today));
  const query = useYearEndInfiniteQuery({ year });
  const [send] = useRunYearEndMutation();
  const closing = useAction({
    question: {
      title: `Close ${year} for everyone?`,
      message: `The days in the preview become available in ${year + 1}. It is safe to run this again.`,
      confirmLabel: `Close ${year}`,
    },
    send: () => send({ year }).unwrap(),
    done: describeOutcome,
    failure: `${year} was not closed`,
  });

  return { year, setYear, thisYear: yearOf(today), query, ...closing };
}
