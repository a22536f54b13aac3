import { useMemo } from 'react';
import { checkItem, NO_ITEMS } from '../../../core/claims/rules/checks';
import { claimFieldsOf } from '../../../core/claims/rules/claims';
import { checkValues } from '../../../core/common/customFields';
import { fromMinor, sumMinor } from '../../../core/common/money';
import { fieldName, itemFieldName, toClaimValues, toItemBody } from '../../utils/claimsForm';

function createChecks(template, terms) {
  const checked = new WeakMap();
  const check = (item) => {
    if (!checked.has(item)) checked.set(item, checkItem(toItemBody(item, template), template, terms));
    return checked.get(item);
  };

  return {
    isFaulty: (item) => check(item).problems.length > 0,
    totalOf: ({ items }) =>
      fromMinor(sumMinor(Object.values(items).map((item) => check(item).minor)), terms.currency),
    problemsByField: ({ fields, items }) =>
      Object.fromEntries([
        ...checkValues(toClaimValues(fields, template), claimFieldsOf(template)).map(([key, message]) => [
          fieldName({ key }),
          message,
        ]),
        ...Object.entries(items).flatMap(([key, item]) =>
          check(item).problems.map(([part, message]) => [itemFieldName(key, part), message]),
        ),
        ...(Object.keys(items).length === 0 ? [['items', NO_ITEMS]] : []),
      ]),
  };
}

/** The server's checks over the form's values. They run on every key, so an item is checked again only when it changes. */
export default function useClaimChecks(template, currency, today) {
  return useMemo(() => createChecks(template, { currency, today }), [template, currency, today]);
}
