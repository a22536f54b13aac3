import { useLayoutEffect, useRef, useState } from 'react';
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
} from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useSession from '../useSession';
import useClaimChecks from './useClaimChecks';

const hasEntries = ({ date, ...parts }) => Object.values(parts).some(Boolean);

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
    isFull: Object.keys(items).length >= LIMITS.claimItems,

    // A claim is long, so Enter in one of its fields must not send it.
    field: (name) => ({ ...form.field(name), onSubmitEditing: undefined }),

    problemOfItem(key) {
      if (!checks.isFaulty(items[key]) && !refusedKeys.includes(key)) return undefined;
      const errorOf = (part) => form.errorOf(itemFieldName(key, part));
      const part = Object.keys(ITEM_PARTS).find(errorOf);
      return part && `${ITEM_PARTS[part]}: ${errorOf(part)}`;
    },

    /** The next receipt of a trip is mostly of the same day and currency. */
    addItem() {
      const { date = today, originalCurrency = '', rate = '' } = Object.values(items).at(-1) ?? {};
      const key = newItemKey();
      form.setValues({ items: { ...items, [key]: { ...blankItem(date), originalCurrency, rate } } });
      setOpenKey(key);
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
