import iso4217 from 'currency-codes/data.js';

// The Caribbean guilder came after the package's list.
const entries = [...iso4217, { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

// ISO 4217 also has codes for metals, funds, units of account and tests. They are still read, but never offered.
const NOT_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const byCode = new Map(entries.map((entry) => [entry.code, entry]));

export const CURRENCIES = entries
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .sort((one, other) => (one.code < other.code ? -1 : 1));

export const isCurrency = (code) => byCode.has(code);

export const currencyDigits = (code) => byCode.get(code).digits;
