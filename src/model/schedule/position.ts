import timeZoneCoordinates from '../../assets/schedule/timeZoneCoordinates.json';

/** In degrees north and east. */
export interface Position {
  latitude: number;
  longitude: number;
}

const COORDINATES_BY_TIME_ZONE: Partial<Record<string, number[]>> =
  timeZoneCoordinates;
const MINUTES_PER_DEGREE = 4;

/**
 * Returns the population centre of the IANA zone or alias `timeZoneId`. For an
 * unknown zone, returns the point on the equator that matches `utcOffset`.
 */
export function getTimeZonePosition(
  timeZoneId: string,
  utcOffset: number,
): Position {
  const [latitude, longitude] = COORDINATES_BY_TIME_ZONE[timeZoneId] ?? [
    0,
    ((utcOffset / MINUTES_PER_DEGREE + 540) % 360) - 180,
  ];
  return {latitude, longitude};
}

/** The device's own position, which applies only in `timeZoneId`. */
export interface SavedPosition extends Position {
  timeZoneId: string;
}

/** Rounds to a tenth of a degree, which is at most 11 km. */
export function roundPosition({latitude, longitude}: Position): Position {
  return {
    latitude: Math.round(latitude * 10) / 10,
    longitude: Math.round(longitude * 10) / 10,
  };
}
