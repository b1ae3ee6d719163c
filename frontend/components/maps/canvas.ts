import type { Site } from '@prumo/core/rules/punches/geofence';
import type { ReactElement } from 'react';
import type { Cluster, Frame } from './geometry';

/** What both ways of drawing a map take. */
export interface CanvasProps {
  frame: Frame;
  sites: Site[];
  clusters: Cluster[];
  markerOf: (cluster: Cluster) => ReactElement;
}
