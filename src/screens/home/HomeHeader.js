import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { HeaderSurface } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectBusiness } from '../../store/business';
import { makeStyles, sizes, spacing } from '../../theme';
import { BusinessAvatar } from '../settings/BusinessAvatar';

function getGreeting(now) {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** @param {{now: number}} props */
export function HomeHeader({ now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { name } = useSelector(selectBusiness);
  return (
    <HeaderSurface>
      <Column gap={spacing.gutter} style={styles.content}>
        <Row>
          <IconButton
            icon="menu"
            label="Open menu"
            color="brand"
            onPress={() => navigation.openDrawer()}
            style={styles.menuButton}
          />
          <Column gap={0} isFlexible>
            <Text variant="caption" color="onHeaderMuted">
              {getGreeting(now)}
            </Text>
            <Text
              role="heading"
              variant="heading"
              color="onHeader"
              numberOfLines={1}
            >
              {name}
            </Text>
          </Column>
          <Touchable
            aria-label="Settings"
            onPress={() => navigation.navigate('Settings')}
          >
            <BusinessAvatar size={sizes.touchTarget} hasRing />
          </Touchable>
        </Row>
        <Button
          title="New estimate"
          icon="plus"
          variant="onHeader"
          onPress={() => navigation.navigate('NewEstimate')}
        />
      </Column>
    </HeaderSurface>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: {
    padding: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 18,
  },
  menuButton: { borderRadius: 10, backgroundColor: colors.onHeader },
}));
