import { radii, space, type Tone } from '@insurance/tokens';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { toneColours, usePalette } from './theme';

export function Chip({ label, tone }: { label: string; tone: Tone }) {
  const { fill, ink } = toneColours(usePalette(), tone);
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <Text size="small" strong colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radii.control,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
});
