import { space } from '@insurance/tokens';
import { View } from 'react-native';
import { makeStyles } from '../../ui/theme';

export const percent = (share: number) => Math.floor(share * 100);

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent(share)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent(share)}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  track: { borderRadius: space.xs, backgroundColor: palette.divider, overflow: 'hidden' },
  bar: { height: space.s, backgroundColor: palette.brand },
}));
