import { Component, lazy, Suspense, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { MapScene } from './scene';

const loadMap = (): ReturnType<typeof lazy<(scene: MapScene) => ReactElement>> =>
  lazy(async () => ({ default: (await import('./leaflet/LeafletMap')).LeafletMap }));

let LeafletMap = loadMap();

export function canShowMap(): boolean {
  return true;
}

/** The map's code is fetched on demand. If the network fails just then, the rest of the screen must carry on. */
export class MapCanvas extends Component<MapScene, { failed: boolean }> {
  override state = { failed: false };
  private retry: ReturnType<typeof setTimeout> | undefined;

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    LeafletMap = loadMap();
    this.retry = setTimeout(() => this.setState({ failed: false }), 5_000);
  }

  override componentWillUnmount(): void {
    clearTimeout(this.retry);
  }

  override render(): ReactNode {
    const waiting = (
      <View className="absolute inset-0 items-center justify-center">
        <Text color="muted">Loading the map…</Text>
      </View>
    );
    return <Suspense fallback={waiting}>{this.state.failed ? waiting : <LeafletMap {...this.props} />}</Suspense>;
  }
}
