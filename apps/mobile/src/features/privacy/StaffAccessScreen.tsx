import EyeOff from 'lucide-react-native/icons/eye-off';
import { graphql } from '../../api/graphql';
import { useRefreshWithSync } from '../../api/sync';
import { useList } from '../../api/use-list';
import { useFormats } from '../../language/language';
import { FactRow, RowGroup } from '../../ui/Card';
import { List } from '../../ui/List';
import { BackBar, Frame, ScreenTitle } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { usePrivacyTexts } from './texts';

const StaffAccess = graphql(`
  query StaffAccess($after: String) {
    me {
      id
      staffAccess(after: $after) {
        nodes {
          id
          at
        }
        pageInfo {
          hasNextPage
          endCursor
        }
      }
    }
  }
`);

export function StaffAccessScreen() {
  const t = usePrivacyTexts();
  const format = useFormats();
  const openings = useList(StaffAccess, {}, ({ me }) => me.staffAccess);
  useRefreshWithSync(openings.refresh);
  return (
    <Frame>
      <BackBar />
      <List
        query={openings}
        items={openings.items}
        header={
          <>
            <ScreenTitle>{t('accessTitle')}</ScreenTitle>
            <Text colour="muted">{t('accessIntro')}</Text>
          </>
        }
        renderItem={({ at }) => (
          <RowGroup>
            <FactRow label={format.dayOf(at)} value={format.timeOf(at)} />
          </RowGroup>
        )}
        empty={<EmptyState glyph={EyeOff} title={t('noAccess')} body={t('noAccessBody')} />}
      />
    </Frame>
  );
}
