import { useState } from 'react';
import { toBuilderField } from '../utils/customFields';

/** The state of a FieldBuilder over `form.values.fields`. Its `submit` first opens a field that is at fault. */
export default function useFieldBuilder(form) {
  const [openKey, setOpenKey] = useState(null);
  const { fields } = form.values;
  const firstProblemOf = (index, problemAt) =>
    Object.keys(fields[index])
      .map((part) => problemAt(`fields.${index}.${part}`))
      .find(Boolean);

  return {
    form,
    openKey,
    setOpenKey,
    problemOfField: (index) => firstProblemOf(index, form.errorOf),
    addField() {
      const field = toBuilderField();
      form.setValues({ fields: [...fields, field] });
      setOpenKey(field.key);
    },
    removeField: (index) => form.setValues({ fields: fields.filter((_, position) => position !== index) }),
    moveField(from, to) {
      const reordered = [...fields];
      reordered.splice(to, 0, ...reordered.splice(from, 1));
      form.setValues({ fields: reordered });
    },
    submit() {
      const faulty = fields.find((_, index) => firstProblemOf(index, (name) => form.problems[name]));
      if (faulty) setOpenKey(faulty.key);
      return form.submit();
    },
  };
}
