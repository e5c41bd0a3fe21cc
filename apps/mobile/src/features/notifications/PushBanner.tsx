import { space } from '@insurance/tokens';
import { NavigationContainerRefContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSync } from '../../api/sync';
import { screenReader } from '../../device/screen-reader';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useUiTexts } from '../../ui/texts';
import { makeStyles } from '../../ui/theme';
import { newsOf, type News } from './news';
import { useNotificationTexts } from './texts';
import { usePushToken } from './use-push-token';
import { usePushes } from './use-pushes';

interface BannerProps {
  about: News['about'];
  onOpen: () => void;
  onClose: () => void;
}

function Banner({ about, onOpen, onClose }: BannerProps) {
  const t = useNotificationTexts();
  const ui = useUiTexts();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const text = t(about);
  useEffect(() => screenReader.announce(text), [text]);
  return (
    // It takes the top of the window, so the screen below no longer has to avoid the notch.
    <View style={[styles.banner, { paddingTop: top, marginBottom: -top }]}>
      <Row wrap style={[layout.column, styles.content]}>
        <Stack fill style={styles.words}>
          <Text role="status" strong colour="infoText">
            {text}
          </Text>
        </Stack>
        <Button kind="quiet" label={t('open')} onPress={onOpen} />
        <Button kind="quiet" iconOnly glyph={X} label={ui('close')} onPress={onClose} />
      </Row>
    </View>
  );
}

/** Shows a push that arrives while the app is open, until it is opened, read or closed. */
export function PushBanner() {
  const navigation = use(NavigationContainerRefContext);
  const threads = useSync().data?.threads.nodes;
  const [news, setNews] = useState<News>();
  usePushToken();
  usePushes((payload) => setNews((shown) => newsOf(payload) ?? shown));

  if (!news) return null;
  const { about, screen, params } = news;
  if (about === 'message' && !threads?.some(({ id, unread }) => id === params.id && unread > 0)) {
    return null;
  }
  const close = () => setNews(undefined);
  const open = () => {
    close();
    navigation?.navigate(screen, params);
  };
  return <Banner about={about} onOpen={open} onClose={close} />;
}

const useStyles = makeStyles((palette) => ({
  banner: { zIndex: 1, backgroundColor: palette.infoFill },
  content: { paddingLeft: space.l, paddingVertical: space.xs },
  words: { flexBasis: 180 },
}));
