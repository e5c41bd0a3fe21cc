import { radii, sizes, space } from '@insurance/tokens';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { scaled } from '../device/font-scale';
import { pressable } from './Choice';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** A setting that takes effect at once. The whole row is the switch. */
export function Toggle({ label, hint, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      {...pressable(() => void onChange(!value))}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Stack fill style={styles.words}>
        <Text>{label}</Text>
        {hint && (
          <Text size="small" colour="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon glyph={Check} colour="brand" size={16} />}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radii.card,
  },
  words: { flexBasis: scaled(110) },
  pressed: { backgroundColor: palette.pressed },
  track: { width: 52, padding: 2, borderRadius: 16, borderWidth: 2, borderColor: palette.muted },
  trackOn: { alignItems: 'flex-end', borderColor: palette.brand, backgroundColor: palette.brand },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.muted,
  },
  thumbOn: { backgroundColor: palette.onBrand },
}));
