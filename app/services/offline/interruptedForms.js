// What was typed into the forms that were open when a sign-in expired. It stays in memory, since it can hold
// passwords and national IDs.
const open = new Map();
const interrupted = new Map();

/** `readEdits()` gives the form's unsaved values. Returns the function to call when the form closes. */
export function watchForm(name, readEdits) {
  interrupted.delete(name);
  open.set(name, readEdits);
  return () => {
    if (open.get(name) === readEdits) open.delete(name);
  };
}

export const interruptedEdits = (name) => interrupted.get(name);

export const keepOpenForms = () => open.forEach((readEdits, name) => interrupted.set(name, readEdits()));

export const forgetInterruptedForms = () => interrupted.clear();
