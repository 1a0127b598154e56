/** A failure that the operator can cure. Its message, which says how, is all that is printed. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}
