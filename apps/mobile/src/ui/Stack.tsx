import { space } from '@insurance/tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export function Stack({ gap, fill, style, ...rest }: Props) {
  return <View {...rest} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

/** With `wrap`, what does not fit beside its neighbour, as under large text, goes below it. */
export function Row({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack {...rest} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}
