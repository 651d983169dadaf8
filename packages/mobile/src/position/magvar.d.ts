// Types for the part of magvar that the app uses; the package ships none.
declare module 'magvar' {
  export function magvar(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date
  ): number;
}
