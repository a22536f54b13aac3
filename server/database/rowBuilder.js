/**
 * Makes the function that turns a list of values into a row. The drivers build theirs one property at a
 * time; one literal is far quicker.
 */
export function rowBuilderFor(columns) {
  const properties = columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  // eslint-disable-next-line no-new-func -- the names are the query's own columns, and are quoted.
  return new Function('values', `return { ${properties.join(', ')} };`);
}
