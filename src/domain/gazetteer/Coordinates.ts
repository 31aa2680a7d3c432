/** In degrees. North and east are positive. */
export interface Coordinates {
  readonly latitude: number;
  readonly longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance. */
export function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  const firstLatitude = first.latitude * RADIANS_PER_DEGREE;
  const secondLatitude = second.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (second.longitude - first.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((secondLatitude - firstLatitude) / 2) ** 2 +
    Math.cos(firstLatitude) * Math.cos(secondLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
