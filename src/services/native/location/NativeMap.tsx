import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, type Region} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../../theme';
import {createBounds, getRegionDeltas} from '../../../utils/geo';
import type {MapMarker, MapRegion, MapViewProps} from '../../location';

const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};

const toNativeRegion = (region: MapRegion): Region => {
  const {latDelta, lngDelta} = getRegionDeltas(region);
  return {
    latitude: region.lat,
    longitude: region.lng,
    latitudeDelta: latDelta,
    longitudeDelta: lngDelta,
  };
};

const NativeMarker = ({marker}: {marker: MapMarker}) => {
  const [height, setHeight] = useState(0);
  return (
    <Marker
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      accessibilityLabel={marker.label}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={ANCHORS[marker.anchor]}
      centerOffset={{x: 0, y: height * (0.5 - ANCHORS[marker.anchor].y)}}
      onPress={marker.onPress}>
      <View
        collapsable={false}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        {marker.content}
      </View>
    </Marker>
  );
};

export const NativeMap = ({
  label,
  region,
  markers = [],
  isInteractive = true,
  onViewportChange,
}: MapViewProps) => {
  const {scheme} = useTheme();
  const mapRef = useRef<MapView>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    mapRef.current?.animateToRegion(
      toNativeRegion(region),
      isMotionReduced ? 0 : undefined,
    );
  }, [region, isMotionReduced]);

  const reportViewport = (shownRegion: Region) => {
    const center = {lat: shownRegion.latitude, lng: shownRegion.longitude};
    const {latitudeDelta, longitudeDelta} = shownRegion;
    onViewportChange?.({
      center,
      bounds: createBounds(center, latitudeDelta, longitudeDelta),
    });
  };

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when the map is created.
      key={scheme}
      ref={mapRef}
      accessibilityLabel={label}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle={scheme}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => reportViewport(toNativeRegion(region))}
      onRegionChangeComplete={reportViewport}
      style={StyleSheet.absoluteFill}>
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
};
