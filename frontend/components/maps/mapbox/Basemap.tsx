import { FillLayer, MapView, setTelemetryEnabled, ShapeSource } from '@rnmapbox/maps';
import { useEffect } from 'react';
import { shapeOf, SITE_OPACITY, type BasemapProps } from './layers';

export function Basemap({ styleUrl, sites, siteColor, onFailure, children }: BasemapProps) {
  // Mapbox would otherwise use the permission that was given for punching to collect positions.
  useEffect(() => setTelemetryEnabled(false), []);
  return (
    <MapView
      styleURL={styleUrl}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapLoadingError={onFailure}
      style={{ flex: 1 }}
    >
      <ShapeSource id="sites" shape={shapeOf(sites)}>
        <FillLayer id="sites" style={{ fillColor: siteColor, fillOpacity: SITE_OPACITY }} />
      </ShapeSource>
      {children}
    </MapView>
  );
}
