import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatEstimateName, formatMoney } from '../../domain/format';
import { getEstimateBadge } from '../../domain/statuses';
import { selectClient } from '../../store/clients';
import { selectPaymentRequests } from '../../store/paymentRequests';
import { selectHasUnsyncedChanges } from '../../store/syncStatus';
import { getEstimateRouteName } from './estimateRoute';

// On a narrower phone the avatar would leave too little of the client's name.
const MIN_WIDTH_FOR_AVATAR = 360;

/** @param {{estimate: object, showsClient?: boolean}} props */
export const EstimateRow = memo(function EstimateRowView({
  estimate,
  showsClient = true,
}) {
  const { id, number, title } = estimate;
  const navigation = useNavigation();
  const hasAvatar =
    useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR && showsClient;
  const clientName = useSelector(
    state => selectClient(state, estimate.clientId)?.name ?? '',
  );
  const paymentRequests = useSelector(state =>
    selectPaymentRequests(state, id),
  );
  const isUnsynced = useSelector(state => selectHasUnsyncedChanges(state, id));
  const badge = getEstimateBadge(estimate, paymentRequests);
  const total = formatMoney(estimate.total);
  const [heading, subtitle] = showsClient
    ? [clientName, number ? `#${number} · ${title}` : title]
    : [title, formatEstimateName(estimate)];

  return (
    <ListRow
      aria-label={[
        heading,
        subtitle,
        total,
        badge.label,
        isUnsynced && 'not synced yet',
      ]
        .filter(Boolean)
        .join(', ')}
      leading={hasAvatar && <Avatar name={clientName} />}
      title={heading}
      subtitle={subtitle}
      numberOfLines={1}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular>
            {total}
          </Text>
          <Badge
            {...badge}
            icon={isUnsynced ? 'cloud-upload-outline' : badge.icon}
          />
        </>
      }
      onPress={() =>
        navigation.navigate(getEstimateRouteName(estimate), { estimateId: id })
      }
    />
  );
});
