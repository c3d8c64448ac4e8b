/** An error handler that ends the process with one line, since an operator has no use for a stack. */
export const exitWith = (headline) => (error) => {
  console.error(`${headline}: ${error.message.replace(/\s+/g, ' ')}`);
  process.exit(1);
};
