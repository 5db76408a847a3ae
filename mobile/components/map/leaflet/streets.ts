import { useQuery } from '@tanstack/react-query';
import type { FeatureCollection, LineString, MultiLineString } from 'geojson';
import { bounds, CRS, latLng, type Bounds, type Point } from 'leaflet';
import { api } from '@/lib/api/client';

/** `width` is in pixels at zoom 16. Listed in the order of drawing. */
export const STREET_KINDS = [
  {
    match: /^(service|footway|path|steps|pedestrian|corridor|platform|track|cycleway|construction)$/,
    width: 1.5,
    fromZoom: 16,
    main: false,
  },
  { match: /^(residential|living_street|unclassified)$/, width: 4, fromZoom: 13, main: false },
  { match: /^(tertiary|secondary)/, width: 7, fromZoom: 11, main: false },
  { match: /^(primary|trunk|motorway)/, width: 9, fromZoom: 0, main: true },
] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

export interface Street {
  kind: StreetKind;
  name: string | undefined;
  /** In pixels at zoom 0. */
  points: Point[];
  box: Bounds;
}

type StreetsFile = FeatureCollection<LineString | MultiLineString, { highway?: string; name?: string }>;

function toStreets({ features }: StreetsFile): Street[] {
  return features.flatMap(({ geometry, properties: { highway = '', name } }) => {
    const kind = STREET_KINDS.find(({ match }) => match.test(highway)) ?? STREET_KINDS[1];
    const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
    return lines
      .filter((line) => line.length > 1)
      .map((line) => {
        const points = line.map(([lng = 0, lat = 0]) => CRS.EPSG3857.latLngToPoint(latLng(lat, lng), 0));
        return { kind, name, points, box: bounds(points) };
      });
  });
}

/** The owner's streets, once they have loaded. */
export function useStreets(streetsUrl: string | null | undefined): Street[] | undefined {
  return useQuery({
    queryKey: ['streets', streetsUrl],
    queryFn: async () =>
      toStreets(await api.get<StreetsFile>(String(streetsUrl).replace(/^\/api/, ''), { token: null, timeout: 60_000 })),
    enabled: Boolean(streetsUrl),
    staleTime: Infinity,
    refetchOnReconnect: true,
    structuralSharing: false,
    meta: { public: true },
  }).data;
}
