import { MapView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shapeOf, SITE_OPACITY, type BasemapProps } from './layers';

/** In browsers the library has no layers and no events, so both go to the Mapbox GL map that it wraps. */
interface BrowserMap {
  on(event: 'load' | 'error', listener: () => void): void;
  addLayer(layer: object): void;
  remove(): void;
}

/** Tiles that never come raise no error. */
const LOAD_TIMEOUT_MS = 15_000;

export function Basemap({ styleUrl, sites, siteColor, onFailure, children }: BasemapProps) {
  const view = useRef<MapView & { map: BrowserMap }>(null);
  const fail = useEffectEvent(onFailure);
  const drawSites = useEffectEvent((map: BrowserMap) =>
    map.addLayer({
      id: 'sites',
      type: 'fill',
      source: { type: 'geojson', data: shapeOf(sites) },
      paint: { 'fill-color': siteColor, 'fill-opacity': SITE_OPACITY },
    }),
  );

  useEffect(() => {
    const map = view.current?.map;
    if (!map) return;
    const timer = setTimeout(() => fail(), LOAD_TIMEOUT_MS);
    map.on('error', () => fail());
    map.on('load', () => {
      clearTimeout(timer);
      drawSites(map);
    });
    return () => {
      clearTimeout(timer);
      map.remove();
    };
  }, []);

  return (
    <MapView ref={view} styleURL={styleUrl}>
      {children}
    </MapView>
  );
}
