// The status and spoken message of each error code outside the map routes.
import { MAX_SAVED_PLACE_COUNT } from '../model/savedPlaces';

export const REFUSALS = {
  bad_request: { status: 400, message: 'The request could not be read.' },
  invalid_code: {
    status: 400,
    message:
      'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  not_signed_in: { status: 401, message: 'Please sign in to continue.' },
  invalid_credentials: {
    status: 401,
    message: 'That email and password do not match an account.',
  },
  not_entitled: {
    status: 403,
    message: 'Your access to Explore has ended.',
  },
  invalid_proof: {
    status: 403,
    message: 'The wearable could not be verified. Pair it again.',
  },
  not_found: { status: 404, message: 'The server does not know that request.' },
  place_not_found: {
    status: 404,
    message: 'That place is no longer in My Places.',
  },
  history_entry_not_found: {
    status: 404,
    message: 'That place is no longer in your history.',
  },
  wearable_not_found: {
    status: 404,
    message: 'That wearable is not linked to your account.',
  },
  firmware_not_found: {
    status: 404,
    message: 'That firmware update is not available.',
  },
  email_taken: {
    status: 409,
    message:
      'An account with that email already exists. Sign in, or reset your password.',
  },
  already_deleted: { status: 409, message: 'That place was already deleted.' },
  wearable_linked: {
    status: 409,
    message:
      'That wearable is linked to another account. Unpair it there first.',
  },
  too_large: { status: 413, message: 'That is too much to send at once.' },
  too_many_places: {
    status: 422,
    message: `My Places holds at most ${MAX_SAVED_PLACE_COUNT} places. Delete one, then save again.`,
  },
  rate_limited: {
    status: 429,
    message: 'Too many requests. Wait a minute, then try again.',
  },
  internal: {
    status: 500,
    message: 'The server had a problem. Please try again.',
  },
  unavailable: {
    status: 503,
    message: 'The service is not available right now. Try again in a moment.',
  },
} as const;
export type RefusalCode = keyof typeof REFUSALS;
