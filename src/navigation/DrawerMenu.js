import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { HeaderSurface } from '../components/Header';
import { Icon } from '../components/Icon';
import { Mark } from '../components/Mark';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { BusinessAvatar } from '../screens/settings/BusinessAvatar';
import { selectBusiness } from '../store/business';
import { selectAccount } from '../store/session';
import { makeStyles, radii, sizes, spacing } from '../theme';

const MENU_ITEMS = [
  { routeName: 'Home', label: 'Home', icon: 'home-outline' },
  { routeName: 'Estimates', label: 'Estimates', icon: 'file-document-outline' },
  { routeName: 'Clients', label: 'Clients', icon: 'account-multiple-outline' },
  { routeName: 'PriceList', label: 'Price list', icon: 'tag-outline' },
  { routeName: 'Settings', label: 'Settings', icon: 'cog-outline' },
];

/** @param {import('@react-navigation/drawer').DrawerContentComponentProps} props */
export function DrawerMenu({ state, navigation }) {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const business = useSelector(selectBusiness);
  const account = useSelector(selectAccount);
  const stackState = state.routes[0].state;
  const currentRouteName = stackState.routes.at(-1).name;

  // Sections replace one another over Home, so Back always leads there.
  function openSection(routeName) {
    navigation.closeDrawer();
    if (routeName !== currentRouteName) {
      navigation.navigate('Main', {
        state: {
          routes:
            routeName === 'Home'
              ? [stackState.routes[0]]
              : [stackState.routes[0], { name: routeName }],
        },
      });
    }
  }

  return (
    <View style={styles.menu}>
      <HeaderSurface isRounded={false}>
        <Column style={styles.identity}>
          <BusinessAvatar size={56} hasRing />
          <View>
            <Text variant="heading" color="onHeader" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
              {account.email}
            </Text>
          </View>
        </Column>
      </HeaderSurface>
      <ScrollView
        role="navigation"
        aria-label="Menu"
        contentContainerStyle={styles.items}
      >
        {MENU_ITEMS.map(({ routeName, label, icon }) => {
          const isCurrent = routeName === currentRouteName;
          return (
            <Touchable
              key={routeName}
              role="link"
              aria-label={label}
              onPress={() => openSection(routeName)}
              style={[styles.item, isCurrent && styles.currentItem]}
            >
              <Icon
                name={icon}
                size={24}
                color={isCurrent ? 'primary' : 'textMuted'}
              />
              <Text variant="bodyStrong" color={isCurrent ? 'primary' : 'text'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <Row
        gap={spacing.sm}
        style={[styles.brand, { marginBottom: bottomInset }]}
      >
        <Mark size={28} />
        <Text variant="label" color="textMuted">
          Chalkline
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  menu: { flex: 1, backgroundColor: colors.card },
  identity: { padding: spacing.lg },
  items: { gap: spacing.xs, padding: spacing.gap },
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button,
  },
  currentItem: { backgroundColor: colors.primaryTint },
  brand: { paddingHorizontal: spacing.lg, paddingVertical: spacing.gutter },
}));
