import { FillLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import { shapeOf, SITE_OPACITY, type BasemapProps } from './layers';

export const Basemap = ({ styleUrl, sites, siteColor, onFailure, children }: BasemapProps) => (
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
