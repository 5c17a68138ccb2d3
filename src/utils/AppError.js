/**
 * A failure with a stable `code` that `getErrorMessage` maps to text. `status` and `fields` are
 * set when the server answered.
 */
export class AppError extends Error {
  constructor(code, { message = code, status, fields, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}
