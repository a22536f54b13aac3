/**
 * Joins the features' tables of wording into one. A table gives each stored code its words: a text, or a
 * function of the values that were stored with the code.
 */
export function joinWording(name, tables) {
  const entries = new Map();
  for (const [code, entry] of tables.flatMap(Object.entries)) {
    if (entries.has(code)) throw new Error(`Two features have "${code}" in their ${name}.`);
    entries.set(code, entry);
  }

  function requireCode(code) {
    if (!entries.has(code)) throw new Error(`No feature has "${code}" in its ${name}.`);
    return code;
  }

  function describe(code, details) {
    const entry = entries.get(requireCode(code));
    return typeof entry === 'function' ? entry(details) : entry;
  }

  return { requireCode, describe };
}

export const capitalised = (text) => text.replace(/^./, (letter) => letter.toUpperCase());

// One line of facts, without those that are absent: 'E101 · Approver'.
export const dotted = (parts) => parts.filter(Boolean).join(' · ');
