import { skipToken } from '@reduxjs/toolkit/query';
import { allowanceOn, fitToAllowances } from '../../../core/claims/rules/limits';
import { priceItem } from '../../../core/claims/rules/pricing';
import { fromMinor, sumMinor, toMinor } from '../../../core/common/money';
import { useClaimAllowancesQuery } from '../../services/api/claims';

/** The yearly limits that a form's items draw on, each with the `pending` part, and the form's `payable` total. */
export default function useAllowance({ form, template, currency, total }, { yearlyLimit }) {
  const { data } = useClaimAllowancesQuery(yearlyLimit ? undefined : skipToken);
  const thisYear = yearlyLimit && data?.items.find(({ templateId }) => templateId === template.id);
  if (!thisYear) return { years: [], payable: total };

  const known = [thisYear, thisYear.previous].filter(Boolean);
  const items = Object.values(form.values.items).map((item) => ({
    date: item.date,
    amount: priceItem(item, template, currency).minor,
  }));
  const payables = fitToAllowances(
    items,
    known.map((year) => ({ ...year, remaining: toMinor(year.remaining, currency) })),
  );
  const sum = (amounts) => fromMinor(sumMinor(amounts), currency);
  const drawnOn = known.filter((year) => items.some(({ date }) => allowanceOn([year], date)));
  return {
    years: (drawnOn.length > 0 ? drawnOn : [thisYear]).map((year) => ({
      ...year,
      pending: sum(payables.filter((_, index) => allowanceOn([year], items[index].date))),
    })),
    payable: sum(payables),
  };
}
