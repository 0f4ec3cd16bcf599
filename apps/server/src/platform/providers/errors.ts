import { LoggableError } from '../log';

/** A provider gave nothing that we can use. The message never holds an address, which would hold a position. */
export class ProviderError extends LoggableError {}

export class ProviderTimeout extends ProviderError {}

export class ProviderRefusal extends ProviderError {
  constructor(
    readonly status: number,
    /** The header as it was sent: seconds, or a date. */
    readonly retryAfter: string | null = null,
  ) {
    super(`The provider answered ${status}`);
  }

  /** The provider is well, and has nothing for this one place. */
  get isAboutThePlace() {
    return [400, 404, 422].includes(this.status);
  }
}
