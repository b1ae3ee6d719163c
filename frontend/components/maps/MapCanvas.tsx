import { Component, lazy, Suspense } from 'react';
import { useMapboxToken } from '../../hooks/useMapboxToken';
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
  const token = useMapboxToken();
  return token ? <MapboxOrDrawn {...props} token={token} /> : <DrawnMap {...props} />;
}
