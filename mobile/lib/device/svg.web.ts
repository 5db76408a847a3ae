/**
 * Takes the place of react-native-svg in a browser (see metro.config.js). The app's shapes take no touches and no
 * React Native styles, so the browser's own elements draw them, with far less code and work for each icon.
 */
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';

export default Svg;
