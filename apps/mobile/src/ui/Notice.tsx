import { radii, space, type Tone } from '@insurance/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { screenReader } from '../device/screen-reader';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { toneColours, usePalette } from './theme';

const glyphs: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

interface Props extends PropsWithChildren {
  tone: Tone;
  text: string;
  glyph?: Glyph;
}

/** A message that screen readers read out when it appears. Children go below its text. */
export function Notice({ tone, text, glyph = glyphs[tone], children }: Props) {
  const { fill, ink } = toneColours(usePalette(), tone);
  useEffect(() => screenReader.announce(text), [text]);
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon glyph={glyph} colour={ink} />
      <Stack fill gap="s">
        <Text role={tone === 'danger' ? 'alert' : 'status'} colour={ink}>
          {text}
        </Text>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.m, padding: space.m, borderRadius: radii.control },
});
