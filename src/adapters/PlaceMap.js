import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { colors } from '../theme';

/** Android crashes when a map mounts without a Google Maps key. */
export function isMapAvailable() {
  return Platform.OS === 'ios' || Constants.expoConfig.extra.hasGoogleMapsApiKey;
}

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function toRegion(center, spanDegrees) {
  return { ...toCoordinate(center), latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };
}

/**
 * Fills its parent with the map around `center` (`{lat, lng}`), which `hasPin` marks. Without
 * `isInteractive` it is a still picture. `onPress` receives the tapped position.
 */
export function PlaceMap({ center, spanDegrees, hasPin, isInteractive = false, onPress }) {
  const mapRef = useRef(null);
  const region = toRegion(center, spanDegrees);
  const { lat, lng } = center;
  const applyZoom = useEffectEvent(() => mapRef.current.animateToRegion(region));

  // Moving the camera, not the region, keeps the zoom that the member pinched to.
  useEffect(() => {
    if (isInteractive) mapRef.current.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [isInteractive, lat, lng]);

  useEffect(() => {
    if (isInteractive) applyZoom();
  }, [isInteractive, spanDegrees]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      initialRegion={region}
      region={isInteractive ? undefined : region}
      liteMode={!isInteractive}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      userInterfaceStyle="light"
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={handlePress}
      // On Android a tap on a shop or station reports only this event.
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {hasPin && <Marker coordinate={toCoordinate(center)} pinColor={colors.primary} />}
    </MapView>
  );
}
