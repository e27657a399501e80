import { RadioCard } from '../../components/RadioCard';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { calculateCardFee } from '../../domain/fees';
import { formatMoney } from '../../domain/format';
import { spacing } from '../../theme';
import { FeeRatesCard } from './FeeRatesCard';

const EXAMPLE_AMOUNT = 1000;
const PAYER_TITLES = {
  contractor: 'I cover it',
  client: 'My client covers it',
};

function Figure({ label, amount, color }) {
  return (
    <Column gap={0} isFlexible>
      <Text variant="caption">{label}</Text>
      <Text variant="heading" color={color} isTabular>
        {formatMoney(amount)}
      </Text>
    </Column>
  );
}

/**
 * The question, both answers on a worked payment, and the rates.
 *
 * @param {object} props
 * @param {import('../../domain/fees').FeePayer} props.value
 * @param {(feePayer: import('../../domain/fees').FeePayer) => void} props.onChange
 * @param {import('../../domain/fees').FeeRates} props.rates
 * @param {boolean} [props.isDisabled]
 */
export function FeePayerChoice({ value, onChange, rates, isDisabled = false }) {
  return (
    <Column>
      <Column gap={spacing.xs}>
        <Text role="heading" variant="metric">
          Who covers the card fee?
        </Text>
        <Text color="textMuted">
          A {formatMoney(EXAMPLE_AMOUNT)} credit card payment, both ways.
        </Text>
      </Column>
      <Column role="radiogroup" aria-label="Who covers the card fee">
        {Object.entries(PAYER_TITLES).map(([feePayer, title]) => {
          const fee = calculateCardFee(EXAMPLE_AMOUNT, feePayer, rates);
          return (
            <RadioCard
              key={feePayer}
              title={title}
              isSelected={feePayer === value}
              isDisabled={isDisabled}
              onPress={() => onChange(feePayer)}
            >
              <Row align="flex-start" stacksOnLargeText>
                <Figure label="Client is charged" amount={fee.clientCharge} />
                <Figure
                  label="You get"
                  amount={fee.netPayout}
                  color="success"
                />
              </Row>
            </RadioCard>
          );
        })}
      </Column>
      {value === 'client' && (
        <Notice message="Some states ban or limit passing card fees on, and card networks cap them. Check the rules where you work." />
      )}
      <FeeRatesCard rates={rates} />
    </Column>
  );
}
