import { useSelector } from 'react-redux';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatLineFactors, formatMoney } from '../../domain/format';
import { calculateTotals, listTotalRows } from '../../domain/totals';
import { selectLineItems } from '../../store/lineItems';
import { spacing } from '../../theme';

function LineItems({ estimate }) {
  const lineItems = useSelector(state => selectLineItems(state, estimate.id));
  const totalRows = listTotalRows(
    calculateTotals(lineItems, estimate),
    estimate.taxRatePct,
  );
  return (
    <>
      <RowsCard>
        {lineItems.map(lineItem => (
          <ListRow
            key={lineItem.id}
            title={lineItem.description}
            subtitle={formatLineFactors(lineItem)}
            trailing={
              <Text variant="bodyStrong" isTabular>
                {formatMoney(lineItem.lineTotal)}
              </Text>
            }
          />
        ))}
      </RowsCard>
      <Column gap={spacing.xs}>
        {totalRows.map((row, index) => (
          <AmountRow
            key={row.label}
            variant={index === totalRows.length - 1 ? 'total' : 'regular'}
            {...row}
          />
        ))}
      </Column>
    </>
  );
}

/** The scope, items and totals, read-only. */
export function ScopeSheet({ estimate, isVisible, onClose }) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={estimate.title}
      message={estimate.scopeText}
      footer={<Button title="Close" variant="tinted" onPress={onClose} />}
    >
      <LineItems estimate={estimate} />
    </Sheet>
  );
}
