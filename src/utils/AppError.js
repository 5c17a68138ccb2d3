/**
 * A failure with a stable `code` that `getErrorMessage` maps to text. `status`, `fields` and
 * `details` come from the server's answer.
 */
export class AppError extends Error {
  constructor(code, { message = code, status, fields, details, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.details = details;
  }
}
