import { palettes, radii } from '@insurance/tokens';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Stroke } from '../statement';
import { onPaper, type Drawing } from './shapes';

interface PictureProps {
  drawing: Drawing;
  label: string;
  maxWidth?: number;
}

export function Picture({ drawing: { width, height, shapes }, label, maxWidth }: PictureProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { aspectRatio: width / height, maxWidth }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map((shape, index) => (
          <Path
            key={index}
            d={shape.d}
            fill={shape.fill ?? 'none'}
            stroke={shape.stroke}
            strokeWidth={shape.width}
            strokeDasharray={shape.dash}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}

interface PadProps {
  label: string;
  /** The picture, given the line that the finger is still drawing. */
  draw: (unfinished: Stroke | null) => Drawing;
  onStroke: (stroke: Stroke) => void;
}

const maxPoints = 400;

/** A picture to draw on. Strokes are in the drawing's own units, whatever its size on screen. */
export function Pad({ label, draw, onStroke }: PadProps) {
  const [unfinished, setUnfinished] = useState<Stroke | null>(null);
  const touch = useRef({ shownWidth: 1, left: 0, top: 0, stroke: [] as Stroke });
  const drawing = draw(unfinished);

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { shownWidth, left, top, stroke } = touch.current;
    const scale = drawing.width / shownWidth;
    const point = onPaper([(pageX - left) * scale, (pageY - top) * scale], drawing);
    // A very long line loses every other point, which keeps the stored statement small.
    const kept = stroke.length < maxPoints ? stroke : stroke.filter((_point, index) => index % 2);
    touch.current.stroke = [...kept, point];
    setUnfinished(touch.current.stroke);
  }

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    Object.assign(touch.current, { left: pageX - locationX, top: pageY - locationY, stroke: [] });
    follow(event);
    // On Android this keeps the scroll view from taking the gesture over.
    return true;
  }

  function end() {
    onStroke(touch.current.stroke);
    setUnfinished(null);
  }

  return (
    <View style={styles.pad}>
      <Picture drawing={drawing} label={label} />
      <View
        testID="pad"
        style={[StyleSheet.absoluteFill, noScrolling]}
        onLayout={({ nativeEvent }) => (touch.current.shownWidth = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={follow}
        onResponderRelease={end}
        onResponderTerminate={end}
      />
    </View>
  );
}

/** A browser would scroll the page under a drawing finger. */
const noScrolling = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  paper: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: palettes.light.inputBorder,
    backgroundColor: palettes.light.surface,
  },
});
