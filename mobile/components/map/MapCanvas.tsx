import { pointBetween, type Point } from '@chicken-mutton/core';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useReduceMotion } from '@/lib/device/reduce-motion';
import type { Frame } from '@/lib/tracking/frame';
import { FRAME_PADDING, LINE_STYLES, type MapScene } from './scene';

const CENTRE = { x: 0.5, y: 0.5 };

/** An Android build crashes on mounting a map without the owner's Google key. Expo Go and iOS need none. */
export function canShowMap(): boolean {
  return (
    Platform.OS !== 'android' ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true
  );
}

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion([southWest, northEast]: Frame): Region {
  return {
    ...toLatLng(pointBetween(southWest, northEast, 0.5)),
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

/** Fills its parent. Mount it only if `canShowMap()`. */
export function MapCanvas({
  label,
  frame,
  pins,
  lines = [],
  coveredBottom = 0,
  onMovedByUser,
  onPick,
}: MapScene): ReactElement {
  const map = useRef<MapView>(null);
  const still = useReduceMotion();
  const [ready, setReady] = useState(false);
  // Android cannot fit a map that has no size yet.
  const [size, setSize] = useState<string>();

  useEffect(() => {
    if (!ready || !size) return;
    map.current?.fitToCoordinates(frame.map(toLatLng), { edgePadding: FRAME_PADDING, animated: !still });
  }, [frame, ready, size, still, coveredBottom]);

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(frame)}
      // Also lifts the map maker's notice clear of whatever covers the bottom.
      mapPadding={{ top: 0, right: 0, bottom: coveredBottom, left: 0 }}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent: { layout } }) => setSize(`${layout.width}×${layout.height}`)}
      onPanDrag={onMovedByUser}
      onPress={({ nativeEvent: { coordinate } }) => onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
      onPoiClick={({ nativeEvent: { coordinate } }) =>
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {lines.map(({ kind, points }) => (
        <Polyline
          key={kind}
          coordinates={points.map(toLatLng)}
          strokeColor={LINE_STYLES[kind].color}
          strokeWidth={LINE_STYLES[kind].width}
          lineDashPattern={LINE_STYLES[kind].dash}
        />
      ))}
      {pins.map(({ id, at, face }, index) => (
        <Marker key={id} identifier={id} coordinate={toLatLng(at)} anchor={CENTRE} zIndex={index}>
          {face}
        </Marker>
      ))}
    </MapView>
  );
}
