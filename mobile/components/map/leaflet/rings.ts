import { formatDistance, headingDegrees, METRES_PER_DEGREE, type Point } from '@chicken-mutton/core';
import {
  bounds,
  circle,
  circleMarker,
  divIcon,
  layerGroup,
  marker,
  type LatLng,
  type PointTuple,
  type LayerGroup,
  type Map as LeafletMap,
} from 'leaflet';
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
/** Labels lie towards the middle of the view, to one side of the rider's line: at the first of these that is clear. */
const LABEL_TURNS_DEGREES = [-30, 30, -60, 60];
/** Half a label's size, with some air. */
const LABEL_REACH: PointTuple = [26, 10];
const OBSTACLES = '.map-pin [role=img] > *, .leaflet-control-scale, button';

/** Tells whether a label at a place would be whole, and clear of the pins and controls. */
function roomForLabels(map: LeafletMap): (at: LatLng) => boolean {
  const container = map.getContainer();
  const view = container.getBoundingClientRect();
  const covered = parseFloat(container.style.getPropertyValue('--covered'));
  const visible = bounds([0, 0], map.getSize().subtract([0, covered]));
  const obstacles = [...(container.parentElement?.querySelectorAll(OBSTACLES) ?? [])].map((node) => {
    const { left, top, right, bottom } = node.getBoundingClientRect();
    return bounds([left - view.left, top - view.top], [right - view.left, bottom - view.top]);
  });
  return (at) => {
    const middle = map.latLngToContainerPoint(at);
    const label = bounds(middle.subtract(LABEL_REACH), middle.add(LABEL_REACH));
    return visible.contains(label) && !obstacles.some((box) => box.intersects(label));
  };
}

/** Rings of distance around a place, which give a map without streets something to be read against. */
export function distanceRings(map: LeafletMap, centre: Point): LayerGroup {
  const rings = layerGroup();

  function draw(): void {
    rings.clearLayers().addLayer(circleMarker(centre, { ...LOOK, radius: 3, fillColor: colors.brand, fillOpacity: 1 }));
    const towardsMiddle = headingDegrees(centre, map.getCenter());
    const bearings = LABEL_TURNS_DEGREES.map((turn) => ((towardsMiddle + turn) * Math.PI) / 180);
    const hasRoom = roomForLabels(map);
    const middle = map.project(centre);
    for (const radius of RADII_METRES) {
      const pixels = middle.distanceTo(map.project([centre.lat + radius / METRES_PER_DEGREE, centre.lng]));
      if (pixels < SMALLEST_RADIUS_PX) continue;
      const ring = circle(centre, { ...LOOK, radius, fill: radius <= TINTED_WITHIN_METRES });
      rings.addLayer(ring);
      ring.bringToBack();

      const labelAt = bearings
        .map((bearing) => map.unproject(middle.add([pixels * Math.sin(bearing), -pixels * Math.cos(bearing)])))
        .find(hasRoom);
      if (!labelAt) continue;
      const label = Object.assign(document.createElement('span'), { ariaHidden: 'true' });
      label.textContent = formatDistance(radius);
      const icon = divIcon({ html: label, className: 'map-ring-label', iconSize: [0, 0] });
      rings.addLayer(marker(labelAt, { icon, interactive: false, keyboard: false, zIndexOffset: -10_000 }));
    }
  }

  return rings
    .on('add', () => {
      map.on('moveend', draw);
      draw();
    })
    .on('remove', () => map.off('moveend', draw));
}
