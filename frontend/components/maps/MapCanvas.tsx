import { getServerInfo } from '@prumo/core/contracts/server/status';
import { Component, lazy, Suspense } from 'react';
import { useApiQuery } from '../../hooks/api/useApi';
import { useConnectivity } from '../../services/connectivity';
import type { CanvasProps } from './canvas';
import { DrawnMap } from './DrawnMap';

const MapboxMap = lazy(() => import('./mapbox/MapboxMap'));

/** Mapbox throws where there is no WebGL, and its code or tiles may not arrive. */
class MapboxOrDrawn extends Component<CanvasProps & { token: string }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    const drawn = <DrawnMap {...this.props} />;
    if (this.state.failed) return drawn;
    return (
      <Suspense fallback={drawn}>
        <MapboxMap {...this.props} onFailure={() => this.setState({ failed: true })} />
      </Suspense>
    );
  }
}

export function MapCanvas(props: CanvasProps) {
  const token = useApiQuery(getServerInfo, {}, { staleTime: Infinity }).data?.mapboxToken;
  const online = useConnectivity((connectivity) => connectivity.online);
  return token && online ? <MapboxOrDrawn {...props} token={token} /> : <DrawnMap {...props} />;
}
