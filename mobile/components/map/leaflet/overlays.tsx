import { divIcon, marker, polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { LINE_STYLES, type MapLine, type MapPin } from '../scene';

interface OnMap {
  map: LeafletMap;
  /** Leaflet misplaces whatever is moved while it animates a zoom. */
  zooming: boolean;
}

/** React draws the pin into an element that Leaflet positions, so no text passes through Leaflet's HTML. */
export function Pin({ map, zooming, at, face, level }: OnMap & MapPin & { level: number }): ReactElement {
  const [{ element, layer }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: 'map-pin', iconSize: [0, 0] });
    return {
      element: html,
      layer: marker(at, { icon, interactive: false, keyboard: false, zIndexOffset: level * 10_000 }),
    };
  });
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  useEffect(() => {
    if (!zooming) layer.setLatLng([at.lat, at.lng]);
  }, [layer, zooming, at.lat, at.lng]);
  return createPortal(face, element);
}

export function Line({ map, zooming, kind, points }: OnMap & MapLine): null {
  const [layer] = useState(() => {
    const { color, width, dash } = LINE_STYLES[kind];
    return polyline([], { color, weight: width, dashArray: dash, interactive: false, className: `map-line-${kind}` });
  });
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  useEffect(() => {
    if (!zooming) layer.setLatLngs(points);
  }, [layer, zooming, points]);
  return null;
}
