import createSignal from './createSignal';

// iOS presents a modal only from the topmost one, so each open sheet is a host and the last one asks.
let state = { question: null, hosts: [] };
const changed = createSignal();

function update(change) {
  state = { ...state, ...change };
  changed.emit();
}

export function watchQuestions(host, listener) {
  const stopListening = changed.listen(listener);
  update({ hosts: [...state.hosts, host] });
  return () => {
    stopListening();
    update({ hosts: state.hosts.filter((other) => other !== host) });
  };
}

export const questionFor = (host) => (state.hosts.at(-1) === host ? state.question : null);

// Takes `{title, message, confirmLabel, cancelLabel, tone}` and resolves to whether the person agreed.
export function confirm(options) {
  state.question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      update({ question: null });
      resolve(agreed);
    };
    update({ question: { ...options, answer } });
  });
}

// For a form's `onSubmit`: declining leaves the form as it was, with no error to show.
export async function confirmOrStay(options) {
  if (!(await confirm({ cancelLabel: 'Keep editing', ...options }))) throw new Error();
}
