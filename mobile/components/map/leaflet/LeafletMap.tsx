import { control, map as createMap, point, tileLayer, type Map as Leaflet } from 'leaflet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useConfig } from '@/lib/config';
import { useReduceMotion } from '@/lib/device/reduce-motion';
import type { Frame } from '@/lib/tracking/frame';
import { FRAME_PADDING, type MapScene } from '../scene';
import { GroundLayer } from './ground-layer';
import { Line, Pin } from './overlays';
import { distanceRings } from './rings';
import { useStreets } from './streets';
import { MAP_STYLE } from './style';

const ZOOM_ANIMATION_MS = 250;
const KEY_STEP_PX = 12;
const ARROWS: Record<string, [x: number, y: number]> = {
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
};

/** Draws the owner's streets or tiles. With neither near the landmark, rings around it. */
function useGround(map: Leaflet, { lat, lng }: MapScene['landmark']): string | null {
  const source = useConfig().data?.map;
  const streets = useStreets(source?.streetsUrl);
  const tileUrl = source?.tileUrl;

  useEffect(() => {
    const ground = new GroundLayer(streets ?? []).addTo(map);
    return () => void ground.remove();
  }, [map, streets]);

  useEffect(() => {
    const here = map.project([lat, lng], 0);
    // About 600 m, in pixels at zoom 0.
    const hasStreets = streets?.some(({ box }) => box.getCenter().distanceTo(here) < 0.004);
    if (!tileUrl && hasStreets) return;
    // Tile servers ask to be told which site is calling.
    const layer = tileUrl ? tileLayer(tileUrl, { referrerPolicy: 'origin' }) : distanceRings(map, { lat, lng });
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, tileUrl, streets, lat, lng]);

  return streets || tileUrl ? (source?.attribution ?? null) : null;
}

function Contents({ map, ...scene }: MapScene & { map: Leaflet }): ReactElement {
  const { frame, pins, lines = [], landmark, coveredBottom = 0, onMovedByUser, onPick } = scene;
  const still = useReduceMotion();
  const attribution = useGround(map, landmark);
  const [zooming, setZooming] = useState(false);

  const fit = useEffectEvent((animate: boolean) => {
    const { top, right, bottom, left } = FRAME_PADDING;
    const corners = frame.map(({ lat, lng }): [number, number] => [lat, lng]);
    map.fitBounds(corners, {
      paddingTopLeft: [left, top],
      paddingBottomRight: [right, bottom + coveredBottom],
      animate: animate && !still,
    });
  });
  const moved = useEffectEvent(() => onMovedByUser?.());
  const picked = useEffectEvent((lat: number, lng: number) => onPick?.({ lat, lng }));

  const fitted = useRef<Frame>(undefined);
  useEffect(() => {
    // Leaflet ignores a new view that is asked for during a zoom.
    if (zooming || fitted.current === frame) return;
    fit(fitted.current !== undefined);
    fitted.current = frame;
  }, [frame, zooming]);

  useEffect(() => {
    const handlers: Parameters<Leaflet['on']>[0] & object = {
      zoomstart: () => setZooming(true),
      zoomend: () => setZooming(false),
      dragstart: () => moved(),
      dblclick: () => moved(),
      click: ({ latlng }) => picked(latlng.lat, latlng.wrap().lng),
    };
    map.on(handlers);
    const resizing = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = map.getContainer();
      // A screen that is covered by another has no size.
      if (clientHeight === 0 || map.getSize().equals([clientWidth, clientHeight])) return;
      map.invalidateSize({ animate: false });
      fit(false);
    });
    resizing.observe(map.getContainer());
    return () => {
      map.off(handlers);
      resizing.disconnect();
    };
  }, [map]);

  function zoomBy(levels: number): void {
    onMovedByUser?.();
    map.setZoom(map.getZoom() + levels, { animate: !still });
  }

  return (
    <>
      {lines.map((line) => (
        <Line key={line.kind} {...{ map, zooming }} {...line} />
      ))}
      {pins.map((pin, level) => (
        <Pin key={pin.id} {...{ map, zooming, level }} {...pin} />
      ))}
      <View className="absolute right-3 gap-1.5" style={{ bottom: coveredBottom + (attribution ? 26 : 12) }}>
        <IconButton icon={Plus} label="Zoom in" variant="white" onPress={() => zoomBy(1)} />
        <IconButton icon={Minus} label="Zoom out" variant="white" onPress={() => zoomBy(-1)} />
      </View>
      {attribution ? (
        <View className="absolute right-3 max-w-[65%] rounded-full bg-white px-2" style={{ bottom: coveredBottom + 5 }}>
          <Text variant="caption" color="muted" style={{ fontSize: 10 }}>
            {attribution}
          </Text>
        </View>
      ) : null}
    </>
  );
}

export function LeafletMap(scene: MapScene): ReactElement {
  const { label, pins, landmark, coveredBottom = 0, onMovedByUser, onPick } = scene;
  const [map, setMap] = useState<Leaflet>();
  const [start] = useState(landmark);

  const mount = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, {
        ...{ center: start, zoom: 15, minZoom: 10, maxZoom: 18, zoomSnap: 0.25 },
        ...{ zoomControl: false, attributionControl: false, fadeAnimation: false },
        // One finger and the wheel scroll the page; two fingers move the map. Keys and resizing are handled here.
        dragging: !matchMedia('(pointer: coarse)').matches,
        ...{ scrollWheelZoom: false, boxZoom: false, keyboard: false, trackResize: false },
      });
      control.scale({ imperial: false, maxWidth: 80 }).addTo(created);
      setMap(created);
      // Leaflet throws if it is removed while a zoom is being animated.
      return () => void setTimeout(() => created.remove(), ZOOM_ANIMATION_MS * 2);
    },
    [start],
  );

  function stepByKey(event: KeyboardEvent): void {
    const arrow = ARROWS[event.key];
    if (!arrow || !map) return;
    event.preventDefault();
    const step = point(arrow).multiplyBy(KEY_STEP_PX * (event.shiftKey ? 5 : 1));
    if (onPick) {
      const { lat, lng } = map.unproject(map.project(pins.at(-1)?.at ?? landmark).add(step));
      map.panInside([lat, lng], { padding: [48, 48], animate: false });
      onPick({ lat, lng });
    } else {
      map.panBy(step.multiplyBy(4), { animate: false });
      onMovedByUser?.();
    }
  }

  return (
    <>
      <style>{MAP_STYLE}</style>
      <div
        ref={mount}
        role="application"
        aria-label={`${label}. The arrow keys move ${onPick ? 'the pin' : 'the map'}.`}
        tabIndex={0}
        onKeyDown={stepByKey}
        onTouchMove={({ touches }) => touches.length > 1 && onMovedByUser?.()}
        style={{ position: 'absolute', inset: 0, zIndex: 0, '--covered': `${coveredBottom}px` } as CSSProperties}
      />
      {map && <Contents map={map} {...scene} />}
    </>
  );
}
