// iOS presents a modal only from the topmost one, so each open sheet is a host and the last one asks.
let state = { question: null, hosts: [] };
const listeners = new Set();

function update(change) {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

export function watchQuestions(host, listener) {
  listeners.add(listener);
  update({ hosts: [...state.hosts, host] });
  return () => {
    listeners.delete(listener);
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
