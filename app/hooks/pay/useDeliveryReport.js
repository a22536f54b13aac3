import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { itemsOf } from '../../components/common';
import { usePayDeliveriesInfiniteQuery, usePayDeliveryCountsQuery } from '../../services/api/pay';
import { whatToPublish } from '../../utils/pay';
import useCompanyTime from '../useCompanyTime';
import useRefreshInView from '../useRefreshInView';

export default function useDeliveryReport(params) {
  const navigation = useNavigation();
  const { kind, period } = whatToPublish(useCompanyTime().today, params);
  const [show, setShow] = useState('everyone');
  const [employeeId, setEmployeeId] = useState('');
  const [chosenId, choose] = useState(null);
  const totals = usePayDeliveryCountsQuery({ kind, period });
  useRefreshInView(totals);
  const query = usePayDeliveriesInfiniteQuery({
    employeeId: employeeId || undefined,
    kind,
    period,
    show: show === 'everyone' ? undefined : show,
  });
  const counts = totals.currentData;

  return {
    what: { kind, period, spansTwoYears: counts?.spansTwoYears ?? false },
    changeWhat: (changes) => navigation.setParams(changes),
    counts,
    show,
    setShow,
    employeeId,
    setEmployeeId,
    query,
    chosen: itemsOf(query.currentData).find(({ id }) => id === chosenId),
    choose,
  };
}
