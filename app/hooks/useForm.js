import { getIn, useFormik } from 'formik';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { findProblems } from '../../core/common/validation';
import { WhileLockedContext } from '../components/common/contexts';
import { changesFrom, differ, followRecord } from '../utils/formChanges';
import newId from '../utils/newId';
import offerRetry from '../utils/offerRetry';
import useFieldBindings from './useFieldBindings';
import useResumedEdits from './useResumedEdits';

const NO_REFUSAL = { fields: {}, message: null };
const CLASH = 'This was changed elsewhere while you were editing. Saving now replaces that change.';
const unchanged = (value) => value;

// Editing a refused field answers that refusal. Editing another may answer any, as with a range of dates.
function afterEditing(refusal, name) {
  const { [name]: answered, ...others } = refusal.fields;
  return answered ? { fields: others, message: null } : NO_REFUSAL;
}

/**
 * A form whose request body is checked by the server's own schema. Its screen is locked while it is sent.
 *
 * - `toBody(values)` builds the body, and `validate(values)` may add `{fieldName: message}` of its own.
 * - `fieldOf(path)` names the field for a path in the body, where the two differ.
 * - `isEdit` says that `initialValues` are a record's, and makes the fields not yet edited follow it.
 * - `subject` tells apart the things that one screen opens this form for, such as a row's id.
 * - `onSubmit(body, extras)` must throw to refuse, so `.unwrap()` a mutation. The extras are `idempotencyKey` for a
 *   POST, `changes` (the part of the body that was edited) for a PATCH, `original` (the body before editing) for a
 *   PUT's `expected`, `values`, `unanswered` (the values of an earlier try that got no answer) and `intent` (what
 *   `submit(intent)` was given, for a form with two actions).
 */
export default function useForm({
  initialValues,
  schema,
  toBody = unchanged,
  validate,
  fieldOf = unchanged,
  isEdit = false,
  subject,
  onSubmit,
}) {
  const [refusal, setRefusal] = useState(NO_REFUSAL);
  const [savedValues, setSavedValues] = useState(initialValues);
  const running = useRef(null);
  const attempt = useRef(null);
  const unanswered = useRef(undefined);
  const whileLocked = useContext(WhileLockedContext);
  const resumed = useResumedEdits(initialValues, subject);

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
      bindings.focusFirst(problems);
      setRefusal({ fields: {}, message: bindings.unseenIn(problems) });
      return false;
    }
    setRefusal(NO_REFUSAL);
    const body = toBody(values);
    const { intent, retry } = running.current;
    const original = toBody(savedValues);
    const extras = {
      idempotencyKey: keyFor([intent, body]),
      changes: changesFrom(body, original, toBody(unanswered.current ?? savedValues)),
      unanswered: unanswered.current,
      original,
      values,
      intent,
    };
    try {
      await whileLocked(() => onSubmit(body, extras));
    } catch (error) {
      if (error.status === 0) unanswered.current = values;
      if (error.code === 'timeout') offerRetry(retry);
      const fields = byField(error.fields);
      setRefusal({
        fields,
        message: Object.keys(fields).length > 0 ? bindings.unseenIn(fields) : error.message,
        takesFocus: true,
      });
      return false;
    }
    unanswered.current = undefined;
    // No attempt is left when onSubmit has reset the form.
    if (attempt.current) setSavedValues(values);
    return true;
  }

  const formik = useFormik({
    initialValues: { ...initialValues, ...resumed.edits },
    onSubmit: send,
    validateOnChange: false,
    validateOnBlur: false,
  });
  const { values, touched, submitCount, isSubmitting, setFormikState } = formik;
  const problems = problemsIn(values);
  const dirty = useMemo(() => differ(values, savedValues), [values, savedValues]);

  // Not sooner, since a locked field cannot take the focus.
  useEffect(() => {
    if (refusal.takesFocus) bindings.focusFirst(refusal.fields);
  }, [bindings, refusal]);

  const record = isEdit && JSON.stringify(initialValues);
  const followed = useRef(record);
  const follow = useEffectEvent(() => {
    followed.current = record;
    const next = followRecord({
      values,
      saved: savedValues,
      record: initialValues,
      unanswered: unanswered.current,
    });
    unanswered.current &&= { ...initialValues, ...changesFrom(unanswered.current, savedValues) };
    setSavedValues(initialValues);
    setFormikState((state) => ({ ...state, values: next.values }));
    if (next.clashes.length === 0) return;
    const fields = Object.fromEntries(next.clashes.map((name) => [name, CLASH]));
    setRefusal({ fields, message: bindings.unseenIn(fields) });
  });
  useEffect(() => {
    if (!isSubmitting && followed.current !== record) follow();
  }, [record, isSubmitting]);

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

  useLayoutEffect(() => {
    bindings.connect({ setValue, leave, submit });
    resumed.keep(() => changesFrom(values, savedValues));
  });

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
