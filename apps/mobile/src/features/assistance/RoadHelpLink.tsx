import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { LargeAction } from '../../ui/LargeAction';
import { Stack } from '../../ui/Stack';
import { CaseRows, useOpenCases } from './CaseRows';
import { useAssistanceTexts } from './texts';

/** Home's first tile. It is there before anything has loaded, and if nothing does. */
export function RoadHelpLink() {
  const t = useAssistanceTexts();
  const navigation = useNavigation();
  return (
    <Stack gap="m">
      <LargeAction
        kind="emergency"
        glyph={TriangleAlert}
        label={t('title')}
        hint={t('homeHint')}
        onPress={() => navigation.navigate('RoadHelp')}
      />
      <CaseRows cases={useOpenCases()} />
    </Stack>
  );
}
