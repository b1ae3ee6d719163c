import type { Coordinates, Site } from '@prumo/core/rules/punches/geofence';

export interface Pin extends Coordinates {
  id: string;
  /** Read out by screen readers, and shown with the coordinates. */
  label: string;
  thumbnailUrl?: string | null;
  accuracyM?: number | null;
  /** Drawn as a warning, for an off-site punch. */
  flagged?: boolean;
}

/** What a map shows, in a box of so many points. */
export interface Frame {
  centre: Coordinates;
  metresPerPoint: number;
  width: number;
  height: number;
}

export const MARKER_SIZE = 48;

const METRES_PER_DEGREE = 111_320;
const CLOSEST_METRES_PER_POINT = 0.25;

const metresPerDegreeEast = (lat: number) => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function outlineOf({ lat, lng, radiusM }: Site, corners = 64): Coordinates[] {
  return Array.from({ length: corners + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % corners)) / corners;
    return {
      lat: lat + (radiusM * Math.sin(angle)) / METRES_PER_DEGREE,
      lng: lng + (radiusM * Math.cos(angle)) / metresPerDegreeEast(lat),
    };
  });
}

function extentOf(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: most - least };
}

/** The closest view that holds every pin and site, with room for markers at its edges. */
export function frameAround(
  pins: Coordinates[],
  sites: Site[],
  width: number,
  height: number,
): Frame {
  const points = [...pins, ...sites.flatMap((site) => outlineOf(site, 4))];
  const north = extentOf(points.map(({ lat }) => lat));
  const east = extentOf(points.map(({ lng }) => lng));
  const room = (side: number) => Math.max(side - 1.5 * MARKER_SIZE, 1);
  const metresPerPoint = Math.max(
    CLOSEST_METRES_PER_POINT,
    (north.span * METRES_PER_DEGREE) / room(height),
    (east.span * metresPerDegreeEast(north.middle)) / room(width),
  );
  return { centre: { lat: north.middle, lng: east.middle }, metresPerPoint, width, height };
}

export function pointOf(
  { lat, lng }: Coordinates,
  { centre, metresPerPoint, width, height }: Frame,
) {
  return {
    x: width / 2 + ((lng - centre.lng) * metresPerDegreeEast(centre.lat)) / metresPerPoint,
    y: height / 2 - ((lat - centre.lat) * METRES_PER_DEGREE) / metresPerPoint,
  };
}

export const coordinatesAt = (
  { x, y }: ReturnType<typeof pointOf>,
  { centre, metresPerPoint, width, height }: Frame,
): Coordinates => ({
  lat: centre.lat - ((y - height / 2) * metresPerPoint) / METRES_PER_DEGREE,
  lng: centre.lng + ((x - width / 2) * metresPerPoint) / metresPerDegreeEast(centre.lat),
});

/** At Mapbox's zoom 0 the world is 512 points around. */
export const zoomOf = ({ centre, metresPerPoint }: Frame) =>
  Math.log2((360 * metresPerDegreeEast(centre.lat)) / (512 * metresPerPoint));

/** Pins that would cover each other, drawn as one at the place of the first. */
export type Cluster = [Pin, ...Pin[]];

export function clustersOf(pins: Pin[], frame: Frame): Cluster[] {
  const placed: { x: number; y: number; cluster: Cluster }[] = [];
  for (const pin of pins) {
    const { x, y } = pointOf(pin, frame);
    const near = placed.find((other) => Math.hypot(other.x - x, other.y - y) < MARKER_SIZE);
    if (near) near.cluster.push(pin);
    else placed.push({ x, y, cluster: [pin] });
  }
  return placed.map(({ cluster }) => cluster);
}

/** The longest round distance that fits in `longest` points. */
export function scaleBarOf({ metresPerPoint }: Frame, longest: number) {
  const most = longest * metresPerPoint;
  const unit = 10 ** Math.floor(Math.log10(most));
  const metres = unit * ([5, 2].find((step) => step * unit <= most) ?? 1);
  return { metres, width: metres / metresPerPoint };
}

/** To about a metre, in the form that map apps accept. */
export const coordinatesText = ({ lat, lng }: Coordinates) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** A link to a place holds the place after `!3d`, and before that the middle of the view. */
const COORDINATE_PAIRS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /(-?\d+\.\d{3,})(?:[,;/\s+]|%2C)+(-?\d+\.\d{3,})/i,
];

/** Reads what map apps copy: a pair of coordinates, or a link that holds one. */
export function coordinatesIn(text: string): Coordinates | undefined {
  const withPoints = text.includes('.') ? text : text.replace(/(\d),(\d)/g, '$1.$2');
  const pair = COORDINATE_PAIRS.map((pattern) => pattern.exec(withPoints)).find(Boolean);
  return pair ? { lat: Number(pair[1]), lng: Number(pair[2]) } : undefined;
}
