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
