import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  uri: string;
  label: string;
  zoom: number;
  onFailed: () => void;
}

export function Picture({ uri, label, zoom, onFailed }: Props) {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <ScrollView maximumZoomScale={5} tabIndex={0}>
        <ScrollView horizontal tabIndex={0}>
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            resizeMode="contain"
            onError={onFailed}
            style={{ width: width * zoom, height: height * zoom }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}
