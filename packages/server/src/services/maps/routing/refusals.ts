// The reasons for which a route is refused, in words that the app speaks.
import { describeDistance, MAX_ROUTE_LENGTH_M } from '@noonward/shared';
import { HttpError } from '../../httpError';

export function createOutsideMapError(
  end: 'origin' | 'destination'
): HttpError {
  const subject = end === 'origin' ? 'You are' : 'That place is';
  return new HttpError(
    422,
    'outside_map',
    `${subject} outside the map, or too far from any mapped street or path.`
  );
}

export function createNoRouteError(): HttpError {
  return new HttpError(
    422,
    'no_route',
    'No walking route to that place was found.'
  );
}

export function createTooFarError(): HttpError {
  const limit = describeDistance(MAX_ROUTE_LENGTH_M, 'metric');
  return new HttpError(
    422,
    'too_far',
    `That place is too far to walk. Routes can be up to ${limit} long.`
  );
}
