import { getIn, useFormik } from 'formik';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { findProblems } from '../../core/common/validation';
import newId from '../utils/newId';
import offerRetry from '../utils/offerRetry';
import useFieldBindings from './useFieldBindings';

const NO_REFUSAL = { fields: {}, message: null };
const unchanged = (value) => value;

// Editing a refused field answers that refusal. Editing another may answer any, as with a range of dates.
function afterEditing(refusal, name) {
  const { [name]: answered, ...others } = refusal.fields;
  return answered ? { fields: others, message: null } : NO_REFUSAL;
}

/**
 * A form whose request body is checked by the server's own schema.
 *
 * - `toBody(values)` builds the body, and `validate(values)` may add `{fieldName: message}` of its own.
 * - `fieldOf(path)` names the field for a path in the body, where the two differ.
 * - `onSubmit(body, {idempotencyKey, values, intent})` must throw to refuse, so `.unwrap()` a mutation.
 *   `intent` is what `submit(intent)` was given, for a form with two actions.
 */
export default function useForm({
  initialValues,
  schema,
  toBody = unchanged,
  validate,
  fieldOf = unchanged,
  onSubmit,
}) {
  const [refusal, setRefusal] = useState(NO_REFUSAL);
  const [savedValues, setSavedValues] = useState(initialValues);
  const running = useRef(null);
  const attempt = useRef(null);

  const byField = (problems) =>
    Object.fromEntries(Object.entries(problems ?? {}).map(([path, message]) => [fieldOf(path), message]));
  const problemsIn = (values) => {
    const ownProblems = Object.entries(validate?.(values) ?? {}).filter(([, message]) => message);
    return { ...byField(schema && findProblems(schema, toBody(values))), ...Object.fromEntries(ownProblems) };
  };

  function keyFor(request) {
    const signature = JSON.stringify(request);
    if (attempt.current?.signature !== signature) attempt.current = { signature, key: newId() };
    return attempt.current.key;
  }

  const bindings = useFieldBindings();

  async function send(values) {
    const problems = problemsIn(values);
    if (Object.keys(problems).length > 0) {
      setRefusal({ fields: {}, message: bindings.pointOut(problems) });
      return false;
    }
    setRefusal(NO_REFUSAL);
    const body = toBody(values);
    const { intent, retry } = running.current;
    try {
      await onSubmit(body, { idempotencyKey: keyFor([intent, body]), values, intent });
    } catch (error) {
      if (error.code === 'timeout') offerRetry(retry);
      const fields = byField(error.fields);
      setRefusal({
        fields,
        message: Object.keys(fields).length > 0 ? bindings.pointOut(fields) : error.message,
      });
      return false;
    }
    // No attempt is left when onSubmit has reset the form.
    if (attempt.current) setSavedValues(values);
    return true;
  }

  const formik = useFormik({ initialValues, onSubmit: send, validateOnChange: false, validateOnBlur: false });
  const { values, touched, submitCount, isSubmitting, setFormikState } = formik;
  const problems = problemsIn(values);
  const dirty = useMemo(() => JSON.stringify(values) !== JSON.stringify(savedValues), [values, savedValues]);

  function setValue(name, value) {
    setRefusal((current) => afterEditing(current, name));
    formik.setFieldValue(name, value);
  }

  const setValues = useCallback(
    (change) => {
      setRefusal(NO_REFUSAL);
      setFormikState((state) => ({ ...state, values: { ...state.values, ...change } }));
    },
    [setFormikState],
  );

  function reset(nextValues = initialValues) {
    attempt.current = null;
    setRefusal(NO_REFUSAL);
    setSavedValues(nextValues);
    formik.resetForm({ values: nextValues });
  }

  // Resolves to whether it was saved.
  async function submit(intent) {
    if (running.current) return false;
    running.current = { intent, retry: () => submit(intent) };
    try {
      return await formik.submitForm();
    } finally {
      running.current = null;
    }
  }

  // Merely passing through a field is no mistake yet.
  function leave(name) {
    if (getIn(values, name) !== getIn(savedValues, name)) formik.setFieldTouched(name, true);
  }

  const errorOf = (name) =>
    refusal.fields[name] ?? (submitCount > 0 || getIn(touched, name) ? problems[name] : undefined);

  useLayoutEffect(() => bindings.connect({ setValue, leave, submit }));

  return {
    values,
    problems,
    error: refusal.message,
    submitting: isSubmitting,
    dirty,
    field: (name) => ({ ...bindings.handlersOf(name), value: getIn(values, name), error: errorOf(name) }),
    errorOf,
    setValue,
    setValues,
    reset,
    submit: bindings.submit,
  };
}
