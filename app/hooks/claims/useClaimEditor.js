import { useLayoutEffect, useRef, useState } from 'react';
import { itemFieldsOf } from '../../../core/claims/rules/claims';
import { LIMITS } from '../../../core/common/limits';
import { discardAttachment } from '../../services/files';
import {
  blankItem,
  fieldAt,
  inCurrency,
  ITEM_PARTS,
  itemFieldName,
  itemKeysOf,
  newItemKey,
  partOfField,
} from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useSession from '../useSession';
import useClaimChecks from './useClaimChecks';

const hasEntries = ({ date, values, ...parts }) => Object.values({ ...values, ...parts }).some(Boolean);

/** The next receipt of a trip is mostly of the same day, currency and tax rate. */
const itemAfter = ({ date, originalCurrency = '', rate = '', taxRate = '' }) => ({
  ...blankItem(date),
  originalCurrency,
  rate,
  taxRate,
});

/** A claim being filled in, on the claim form or in the builder's preview. One item is open at a time. */
export default function useClaimEditor({ template, initialValues, initialOpenKey, onSubmit }) {
  const { currency } = useSession().company;
  const { today } = useCompanyTime();
  const [openKey, setOpenKey] = useState(initialOpenKey ?? Object.keys(initialValues.items).at(-1));
  const [refusedKeys, setRefusedKeys] = useState([]);
  const checks = useClaimChecks(template, currency, today);

  /** Opens the first item among these fields. */
  const reveal = (names) => setOpenKey((open) => itemKeysOf(names)[0] ?? open);

  const form = useForm({
    initialValues,
    validate: checks.problemsByField,
    async onSubmit(values) {
      try {
        await onSubmit(values);
      } catch ({ code, message, fields: byPath = {} }) {
        const fields = Object.fromEntries(
          Object.entries(byPath).map(([path, text]) => [fieldAt(path, values), text]),
        );
        setRefusedKeys(itemKeysOf(Object.keys(fields)));
        reveal(Object.keys(fields));
        throw Object.assign(new Error(message), { code, fields });
      }
    },
  });
  const { items } = form.values;

  // Its handlers never change, so that closed rows and the list of currencies are not drawn again on every key.
  const latestForm = useRef();
  useLayoutEffect(() => {
    latestForm.current = form;
  });
  const [handlers] = useState(() => ({
    setReceipt: (key, receipt) => latestForm.current.setValue(itemFieldName(key, 'receipt'), receipt),
    setParts(key, parts) {
      const { values, setValues } = latestForm.current;
      setValues({ items: { ...values.items, [key]: { ...values.items[key], ...parts } } });
    },
    setCurrency(key, code) {
      const { values, setValue } = latestForm.current;
      setValue(`items.${key}`, inCurrency(values.items[key], code));
    },
  }));

  return {
    ...handlers,
    form,
    template,
    currency,
    today,
    openKey,
    setOpenKey,
    reveal,
    total: checks.totalOf(form.values),
    roomLeft: LIMITS.claimItems - Object.keys(items).length,

    // A claim is long, so Enter in one of its fields must not send it.
    field: (name) => ({ ...form.field(name), onSubmitEditing: undefined }),

    problemOfItem(key) {
      if (!checks.isFaulty(items[key]) && !refusedKeys.includes(key)) return undefined;
      const errorOf = (part) => form.errorOf(itemFieldName(key, part));
      const ownParts = itemFieldsOf(template).map((field) => [partOfField(field), field.label]);
      const [part, label] =
        [...Object.entries(ITEM_PARTS), ...ownParts].find(([name]) => errorOf(name)) ?? [];
      return part && `${label}: ${errorOf(part)}`;
    },

    addItem() {
      const key = newItemKey();
      form.setValues({
        items: { ...items, [key]: itemAfter(Object.values(items).at(-1) ?? { date: today }) },
      });
      setOpenKey(key);
    },

    /** An item for each receipt. They take the place of a last item in which nothing was entered. */
    addItemsFor(receipts) {
      const entries = Object.entries(items);
      const [, last = blankItem(today)] = entries.at(-1) ?? [];
      const added = receipts.map((receipt) => [newItemKey(), { ...itemAfter(last), receipt }]);
      form.setValues({
        items: Object.fromEntries([...(hasEntries(last) ? entries : entries.slice(0, -1)), ...added]),
      });
      setOpenKey(added[0][0]);
    },

    async removeItem(key) {
      const { [key]: removed, ...others } = items;
      const question = {
        title: 'Remove this item?',
        message: 'What you entered for it will be deleted.',
        confirmLabel: 'Remove',
        tone: 'danger',
      };
      if (hasEntries(removed) && !(await confirm(question))) return;
      form.setValues({ items: others });
      await discardAttachment(removed.receipt);
    },
  };
}
