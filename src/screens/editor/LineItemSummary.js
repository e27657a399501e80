import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  formatLineFactors,
  formatMoney,
  formatUnitPrice,
} from '../../domain/format';
import { matchesListPrice } from '../../domain/prices';
import { calculateLineTotal } from '../../domain/totals';
import { spacing } from '../../theme';
import { selectPriceLookup } from '../priceList/selectPriceLookup';

/** A line's description, amount and factors, with the source of its quantity and a differing list price. */
export function LineItemSummary({ lineItem }) {
  const findPriceItem = useSelector(selectPriceLookup);
  const priceItem = findPriceItem(lineItem);
  return (
    <>
      <Row align="flex-start" stacksOnLargeText>
        <Text variant="bodyStrong" numberOfLines={3} style={styles.text}>
          {lineItem.description}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatMoney(calculateLineTotal(lineItem))}
        </Text>
      </Row>
      <Text variant="caption">{formatLineFactors(lineItem)}</Text>
      {lineItem.quantitySource ? (
        <Annotation icon="tape-measure" color="assistant">
          {lineItem.quantitySource}
        </Annotation>
      ) : null}
      {priceItem && !matchesListPrice(lineItem, priceItem) && (
        <Annotation icon="tag-outline" color="primary">
          List price {formatUnitPrice(priceItem.unitPrice, priceItem.unit)}
        </Annotation>
      )}
    </>
  );
}

function Annotation({ icon, color, children }) {
  return (
    <Row gap={spacing.xs} align="flex-start">
      <Icon name={icon} size={14} color={color} style={styles.icon} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={3}
        style={styles.text}
      >
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  icon: { marginTop: 2 },
});
