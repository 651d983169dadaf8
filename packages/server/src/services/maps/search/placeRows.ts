// The columns of the `places` table that make up a Place.
export const PLACE_COLUMNS =
  'provider_id as id, provider_id as "providerId", name, lat, lon, address, category, kind';
