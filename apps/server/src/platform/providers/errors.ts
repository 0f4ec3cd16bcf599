import { LoggableError } from '../log';

/** A provider gave nothing that we can use. The message never holds an address, which would hold a position. */
export class ProviderError extends LoggableError {}

/** The provider gave no answer at all, or was not asked. */
export class ProviderOutage extends ProviderError {}

export class ProviderTimeout extends ProviderOutage {}

export class ProviderRefusal extends ProviderError {
  constructor(
    readonly status: number,
    /** The header as it was sent: seconds, or a date. */
    readonly retryAfter: string | null = null,
  ) {
    super(`The provider answered ${status}`);
  }
}

/** The provider is well, and has nothing for this one place. */
export const isAboutThePlace = (error: unknown) =>
  error instanceof ProviderRefusal && [400, 404, 422].includes(error.status);

/** Any other place would have failed too. */
export const isOutage = (error: unknown) =>
  error instanceof ProviderOutage || (error instanceof ProviderRefusal && !isAboutThePlace(error));
