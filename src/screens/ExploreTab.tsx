import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ExploreList } from '../components/explore/ExploreList';
import { EmptyState, Page } from '../components/ui';
import { UniversityPane } from '../components/university/UniversityPane';
import { SPACE } from '../constants/theme';
import { useAppSelector } from '../hooks/store';
import { useLayout } from '../hooks/useLayout';
import { themedStyles } from '../hooks/useTheme';
import type { TabProps } from '../navigation/routes';
import { selectListings } from '../store/selectors/listings';
import { selectDisplayCurrency } from '../store/selectors/student';

export function ExploreTab({ route }: TabProps<'Explore'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const listings = useAppSelector(selectListings);
  const displayCurrency = useAppSelector(selectDisplayCurrency);
  const [openId, setOpenId] = useState<string | null>(null);
  const openListing = openId && listings.get(openId);

  const open = useCallback(
    (id: string) => {
      Keyboard.dismiss();
      if (isTablet) setOpenId(id);
      else navigation.navigate('University', { id });
    },
    [isTablet, navigation],
  );

  // The list starts afresh for a requested pool, and when its ceiling would change currency.
  const listKey = `${route.params?.askedAt} ${displayCurrency}`;

  return (
    <Page>
      <View style={styles.panes}>
        <View style={isTablet ? styles.listBeside : styles.listAlone}>
          <ExploreList
            key={listKey}
            startingPool={route.params?.pool}
            openId={isTablet ? openId : null}
            onOpen={open}
          />
        </View>
        {isTablet && (
          <View style={styles.detail}>
            {openListing ? (
              <UniversityPane key={openId} listing={openListing} />
            ) : (
              <EmptyState
                icon="school"
                title="Pick a university"
                message="See where you stand, what it costs and how to apply."
              />
            )}
          </View>
        )}
      </View>
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  panes: { flex: 1, flexDirection: 'row' },
  listAlone: { flex: 1 },
  listBeside: { width: '50%', maxWidth: 440 },
  detail: {
    flex: 1,
    justifyContent: 'center',
    paddingTop: SPACE.card,
    borderLeftWidth: 1,
    borderColor: palette.hairline,
  },
}));
