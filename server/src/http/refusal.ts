/** An error that becomes the reply. Its sentence and cause are logged, so neither quotes the request. */
export class Refusal extends Error {
  readonly status: number;
  /** Further fields of the reply. */
  readonly details: object;

  constructor(status: number, message: string, details: object = {}) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.details = details;
  }
}
