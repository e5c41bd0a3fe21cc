import { mark, type Palette } from '@insurance/tokens';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from './theme';

interface Props {
  size: number;
  ink?: keyof Palette;
  ground?: keyof Palette;
}

export function Mark({ size, ink = 'brand', ground = 'background' }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={mark.leaf} fill={palette[ink]} />
        <Path
          d={mark.veins}
          stroke={palette[ground]}
          strokeWidth={mark.veinWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
