import { formatDistance, METRES_PER_DEGREE, type Point } from '@chicken-mutton/core';
import { circle, divIcon, layerGroup, marker, type LayerGroup, type Map as LeafletMap } from 'leaflet';
import { colors } from '@/constants/theme';

const RADII_METRES = [50, 100, 250, 500, 1_000, 2_000, 4_000, 8_000, 16_000];
/** A smaller ring would hide under the pin at its centre. */
const SMALLEST_RADIUS_PX = 56;

/** Rings of distance around a place, which give a map without streets something to be read against. */
export function distanceRings(map: LeafletMap, centre: Point): LayerGroup {
  const rings = layerGroup();

  function draw(): void {
    rings.clearLayers();
    for (const radius of RADII_METRES) {
      const top = { lat: centre.lat + radius / METRES_PER_DEGREE, lng: centre.lng };
      if (map.project(centre).distanceTo(map.project(top)) < SMALLEST_RADIUS_PX) continue;
      const label = Object.assign(document.createElement('span'), { ariaHidden: 'true' });
      label.textContent = formatDistance(radius);
      const icon = divIcon({ html: label, className: 'map-ring-label', iconSize: [0, 0] });
      const look = { color: colors.hint, opacity: 0.35, weight: 1, fillColor: colors.white, fillOpacity: 0.14 };
      const ring = circle(centre, { radius, interactive: false, ...look });
      rings.addLayer(ring).addLayer(marker(top, { icon, interactive: false, keyboard: false, zIndexOffset: -10_000 }));
      ring.bringToBack();
    }
  }

  return rings
    .on('add', () => {
      map.on('zoomend', draw);
      draw();
    })
    .on('remove', () => map.off('zoomend', draw));
}
