import { HttpError } from '../../platform/http/errors';

const RETRY_AFTER_SECONDS = 15;

export const webcamsUnavailable = () =>
  new HttpError(503, 'unavailable', 'Webcams are unavailable for a moment. Try again.', RETRY_AFTER_SECONDS);
