import { readAll } from './client.js';

export const CATEGORY = {
  key: 'category',
  label: 'Category',
  type: 'select',
  options: ['Fare', 'Hotel'],
  perItem: true,
};

export const reportPath = (name, query) => `/reports/${name}?${new URLSearchParams(query)}`;

export const recordsOf = (person, name, query, { key }) =>
  readAll(person, reportPath(`${name}/records`, { ...query, row: key }));
