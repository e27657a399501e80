import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { RadioCard } from '../../components/RadioCard';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { calculateCardFee } from '../../domain/fees';
import { spacing, useIsLargeText } from '../../theme';
import { formatFigure } from './formatFigure';
import { usePaymentForm } from './PaymentFormProvider';

const PAYER_TITLES = { contractor: 'I do', client: 'My client' };

/** Reads the quote itself, so that a keystroke does not render the card around it. */
function NetPayout({ feePayer }) {
  const { quote, records } = usePaymentForm();
  const netPayout = quote.amountError
    ? null
    : calculateCardFee(quote.baseAmount, feePayer, records.business).netPayout;
  return (
    <Text variant="captionStrong" isTabular>
      {formatFigure(netPayout)}
    </Text>
  );
}

/**
 * Who covers the fee on one request, with the net payout of each answer.
 *
 * @param {object} props
 * @param {import('../../domain/fees').FeePayer} props.value
 * @param {boolean} props.isLocked
 * @param {(name: 'feePayer', value: import('../../domain/fees').FeePayer) => void} props.onChange
 */
export const RequestPayerChoice = memo(function RequestPayerChoiceView({
  value,
  isLocked,
  onChange,
}) {
  const isLargeText = useIsLargeText();

  return (
    <Column gap={spacing.sm}>
      <Text role="heading" variant="button">
        Who covers the card fee?
      </Text>
      <Row
        role="radiogroup"
        aria-label="Who covers the card fee"
        gap={10}
        align="stretch"
        stacksOnLargeText
      >
        {Object.entries(PAYER_TITLES).map(([feePayer, title]) => (
          <RadioCard
            key={feePayer}
            title={title}
            isCompact
            isSelected={feePayer === value}
            isDisabled={isLocked}
            onPress={() => onChange('feePayer', feePayer)}
            style={!isLargeText && styles.flexible}
          >
            <Text variant="caption">
              You get <NetPayout feePayer={feePayer} />
            </Text>
          </RadioCard>
        ))}
      </Row>
      {isLocked && (
        <Row gap={6}>
          <Icon name="lock-outline" size={16} color="textMuted" />
          <Text variant="caption" style={styles.flexible}>
            Only the owner can change who covers the fee.
          </Text>
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ flexible: { flex: 1 } });
