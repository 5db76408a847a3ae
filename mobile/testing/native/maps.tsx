import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Each part is a plain view that keeps its props, found by test id unless it was given one. */
function part(testID: string, methods: string[] = []) {
  return function MapPart({ ref, ...props }: any) {
    useImperativeHandle(ref, () => Object.fromEntries(methods.map((method) => [method, () => {}])));
    return <View testID={testID} {...props} />;
  };
}

export const Marker = part('map-marker', ['animateMarkerToCoordinate', 'redraw']);
export const Polyline = part('map-line');
export default part('map', ['fitToCoordinates', 'animateToRegion', 'animateCamera']);
