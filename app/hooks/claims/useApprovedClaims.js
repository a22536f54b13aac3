import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { exportSchema } from '../../../core/claims/schemas';
import {
  useApprovedClaimsInfiniteQuery,
  useApprovedClaimsSummaryQuery,
  useExportClaimsMutation,
} from '../../services/api/claims';
import useForm from '../useForm';
import useRefreshInView from '../useRefreshInView';

const toPeriod = ({ from, to, includePaid }) => ({
  from: from || undefined,
  to: to || undefined,
  includePaid,
});

/** The approved claims of the period in `form`. Submitting the form exports them. */
export default function useApprovedClaims() {
  const navigation = useNavigation();
  const [exportClaims] = useExportClaimsMutation();
  const form = useForm({
    initialValues: { from: '', to: '', includePaid: false },
    schema: exportSchema,
    toBody: toPeriod,
    onSubmit: async (body) =>
      navigation.navigate('ClaimExport', { id: (await exportClaims(body).unwrap()).id }),
  });

  // While a date is half typed, the last period that made sense stays on screen.
  const [settled, setSettled] = useState(form.values);
  if (settled !== form.values && Object.keys(form.problems).length === 0) setSettled(form.values);

  const summaryQuery = useApprovedClaimsSummaryQuery(toPeriod(settled));
  useRefreshInView(summaryQuery);
  return {
    form,
    query: useApprovedClaimsInfiniteQuery(toPeriod(settled)),
    summary: summaryQuery.currentData,
  };
}
