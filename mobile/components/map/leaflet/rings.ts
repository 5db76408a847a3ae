import { formatDistance, headingDegrees, METRES_PER_DEGREE, type Point } from '@chicken-mutton/core';
import { circle, circleMarker, divIcon, layerGroup, marker, type LayerGroup, type Map as LeafletMap } from 'leaflet';
import { colors } from '@/constants/theme';

const RADII_METRES = [50, 100, 250, 500, 1_000, 2_000, 4_000, 8_000, 16_000];
/** A smaller ring would hide under the pin at its centre. */
const SMALLEST_RADIUS_PX = 56;
const TINTED_WITHIN_METRES = 1_000;
const LOOK = {
  color: colors.brand,
  opacity: 0.35,
  weight: 1,
  fillColor: colors.white,
  fillOpacity: 0.2,
  interactive: false,
};
/** Labels lie towards the middle of the view, a little to one side of the rider's line. */
const LABEL_TURN_DEGREES = 30;

/** Rings of distance around a place, which give a map without streets something to be read against. */
export function distanceRings(map: LeafletMap, centre: Point): LayerGroup {
  const rings = layerGroup();

  function draw(): void {
    rings.clearLayers().addLayer(circleMarker(centre, { ...LOOK, radius: 3, fillColor: colors.brand, fillOpacity: 1 }));
    const bearing = ((headingDegrees(centre, map.getCenter()) - LABEL_TURN_DEGREES) * Math.PI) / 180;
    const middle = map.project(centre);
    for (const radius of RADII_METRES) {
      const pixels = middle.distanceTo(map.project([centre.lat + radius / METRES_PER_DEGREE, centre.lng]));
      if (pixels < SMALLEST_RADIUS_PX) continue;
      const labelAt = map.unproject(middle.add([pixels * Math.sin(bearing), -pixels * Math.cos(bearing)]));
      const label = Object.assign(document.createElement('span'), { ariaHidden: 'true' });
      label.textContent = formatDistance(radius);
      const icon = divIcon({ html: label, className: 'map-ring-label', iconSize: [0, 0] });
      const ring = circle(centre, { ...LOOK, radius, fill: radius <= TINTED_WITHIN_METRES });
      rings
        .addLayer(ring)
        .addLayer(marker(labelAt, { icon, interactive: false, keyboard: false, zIndexOffset: -10_000 }));
      ring.bringToBack();
    }
  }

  return rings
    .on('add', () => {
      map.on('moveend', draw);
      draw();
    })
    .on('remove', () => map.off('moveend', draw));
}
