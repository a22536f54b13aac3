// A phone enlarges text by itself.
export default 1;
