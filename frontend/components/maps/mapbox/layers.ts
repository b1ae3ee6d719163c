import type { Coordinates, Site } from '@prumo/core/rules/punches/geofence';
import type { ReactNode } from 'react';
import { outlineOf } from '../geometry';

export interface BasemapProps {
  styleUrl: string;
  sites: Site[];
  siteColor: string;
  onFailure: () => void;
  children: ReactNode;
}

export const SITE_OPACITY = 0.2;

export const lngLatOf = ({ lat, lng }: Coordinates): [number, number] => [lng, lat];

export const shapeOf = (sites: Site[]): GeoJSON.Feature => ({
  type: 'Feature',
  properties: {},
  geometry: {
    type: 'MultiPolygon',
    coordinates: sites.map((site) => [outlineOf(site).map(lngLatOf)]),
  },
});
