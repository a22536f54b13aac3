// Left to itself, the React Compiler reads `a.b` ahead for every callback that uses it, and fails while `a` is null.
const COMPILER = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': COMPILER }]] };
