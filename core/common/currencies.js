import iso4217 from 'currency-codes/data.js';

const byCode = new Map(iso4217.map((entry) => [entry.code, entry]));

export const CURRENCIES = iso4217.map(({ code, currency }) => ({ code, name: currency }));

export const isCurrency = (code) => byCode.has(code);

export const currencyDigits = (code) => byCode.get(code).digits;
