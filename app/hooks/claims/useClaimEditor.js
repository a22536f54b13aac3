import { useState } from 'react';
import { findSubmissionProblems } from '../../../core/claims/rules/checks';
import { LIMITS } from '../../../core/common/limits';
import { discardAttachment } from '../../services/files';
import { blankItem, fieldNamer, ITEM_PARTS, newItemKey, toClaimBody, totalOf } from '../../utils/claimsForm';
import { confirm } from '../../utils/confirm';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';
import useSession from '../useSession';

const hasEntries = ({ date, ...parts }) => Object.values(parts).some(Boolean);

/** A claim being filled in, on the claim form or in the builder's preview. One item is open at a time. */
export default function useClaimEditor({ template, initialValues, initialOpenKey, onSubmit }) {
  const { currency } = useSession().company;
  const { today } = useCompanyTime();
  const [openKey, setOpenKey] = useState(initialOpenKey ?? Object.keys(initialValues.items).at(-1));

  const findProblems = (values) =>
    findSubmissionProblems(toClaimBody(values, template), template, { currency, today }) ?? {};
  const byName = (problems, values) => {
    const nameOf = fieldNamer(values);
    return Object.fromEntries(Object.entries(problems).map(([path, message]) => [nameOf(path), message]));
  };

  /** Opens the first item that these paths of the claim point at. */
  function reveal(paths, values) {
    const [, index] = paths.map((path) => /^items\.(\d+)\./.exec(path)).find(Boolean) ?? [];
    if (index) setOpenKey(Object.keys(values.items)[index]);
  }

  const form = useForm({
    initialValues,
    validate: (values) => byName(findProblems(values), values),
    async onSubmit(values) {
      try {
        await onSubmit(values);
      } catch (error) {
        reveal(Object.keys(error.fields ?? {}), values);
        throw Object.assign(new Error(error.message), {
          code: error.code,
          fields: byName(error.fields ?? {}, values),
        });
      }
    },
  });
  const { items } = form.values;

  return {
    form,
    template,
    currency,
    today,
    openKey,
    setOpenKey,
    reveal,
    findProblems,
    total: totalOf(form.values, template, currency),
    isFull: Object.keys(items).length >= LIMITS.claimItems,

    // A claim is long, so Enter in one of its fields must not send it.
    field: (name) => ({ ...form.field(name), onSubmitEditing: undefined }),

    problemOfItem(key) {
      const part = Object.keys(ITEM_PARTS).find((name) => form.errorOf(`items.${key}.${name}`));
      return part && `${ITEM_PARTS[part]}: ${form.errorOf(`items.${key}.${part}`)}`;
    },

    changeItem: (key, change) => form.setValues({ items: { ...items, [key]: { ...items[key], ...change } } }),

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
