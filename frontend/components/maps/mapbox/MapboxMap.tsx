import Mapbox, { Camera, MarkerView } from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { CanvasProps } from '../canvas';
import { zoomOf } from '../geometry';
import { Basemap } from './Basemap';
import { lngLatOf } from './layers';

type Props = CanvasProps & { token: string; onFailure: () => void };

export default function MapboxMap({ token, frame, sites, clusters, markerOf, onFailure }: Props) {
  // On Android the token is set a moment later, and a map that mounts before that crashes the app.
  const { data: tokenIsSet } = useQuery({
    queryKey: ['mapbox', token],
    queryFn: () => Promise.resolve(Mapbox.setAccessToken(token)).then(() => true),
    staleTime: 'static',
    throwOnError: true,
  });
  const { dark, colors } = useAppTheme();
  if (!tokenIsSet) return null;
  const styleUrl = `mapbox://styles/mapbox/${dark ? 'dark-v11' : 'streets-v12'}`;
  const view = { centerCoordinate: lngLatOf(frame.centre), zoomLevel: zoomOf(frame) };
  // In browsers the map and its camera read their props only when they mount, hence the keys.
  return (
    <Basemap
      key={JSON.stringify([styleUrl, sites])}
      styleUrl={styleUrl}
      sites={sites}
      siteColor={colors.primary}
      onFailure={onFailure}
    >
      <Camera key={JSON.stringify(view)} {...view} defaultSettings={view} animationMode="none" />
      {clusters.map((cluster) => (
        <MarkerView key={cluster[0].id} coordinate={lngLatOf(cluster[0])} allowOverlap>
          {markerOf(cluster)}
        </MarkerView>
      ))}
    </Basemap>
  );
}
