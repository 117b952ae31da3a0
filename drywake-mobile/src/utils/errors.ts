/** A failure whose message is written for the paddler. */
export class Refusal extends Error {}

export const NEEDS_ACCOUNT = 'Sign in and go online';

export class ApiError extends Refusal {
  readonly route: string;
  /** Null when no reply came from our server. */
  readonly status: number | null;

  constructor(route: string, status: number | null, message?: string) {
    super(
      message ??
        (status ? `The server answered with error ${status}` : 'Could not reach the server'),
    );
    this.route = route;
    this.status = status;
  }
}

export function statusOf(error: unknown): number | null {
  return error instanceof ApiError ? error.status : null;
}

/** What to show for a failure. The server starts its messages with a field's name, for programs. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal
    ? error.message.replace(/^[a-z]\w*: /, '')
    : 'Something went wrong. Try again';
}
