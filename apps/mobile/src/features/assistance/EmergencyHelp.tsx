import { sizes, space } from '@insurance/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { AssistanceCall, EmergencyCall } from './Calls';
import { Checklist } from './Checklist';
import { useAssistanceTexts } from './texts';

/** For the screens that stand before Home. It needs no sign-in, no network and no navigator. */
export function EmergencyHelp() {
  const t = useAssistanceTexts();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Stack gap="s">
      <Heading>{t('emergency')}</Heading>
      <EmergencyCall />
      <AssistanceCall kind="secondary" />
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
      >
        <Text strong colour="brand">
          {t('checklist')}
        </Text>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} colour="brand" />
      </Pressable>
      {isOpen && <Checklist />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.m,
  },
  pressed: { opacity: 0.6 },
});
