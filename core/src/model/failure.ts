export type FailureKind =
  /** The phone has no network. */
  | 'offline'
  /** The backend is slow, down, busy or failing. */
  | 'unavailable'
  /** The request was understood and turned down; asking again will not help. */
  | 'refused'
  | 'subscription'
  | 'calendar'
  | 'storage';

/** An error whose message is a sentence for the user. */
export class Failure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'Failure';
    this.kind = kind;
  }
}

export function isFailure(error: unknown, kind?: FailureKind): error is Failure {
  return error instanceof Failure && (kind === undefined || error.kind === kind);
}
