import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatMoney } from '../../domain/format';

/**
 * Asks the owner before passing on a fee that the accepted proposal did not mention.
 *
 * @param {{clientName: string, feeAmount: number, onConfirm: () => void, onCoverFee: () => void}} props
 */
export function UndisclosedFeeSheet({
  clientName,
  feeAmount,
  onConfirm,
  onCoverFee,
  ...sheetProps
}) {
  return (
    <Sheet
      title="The proposal didn’t mention a fee"
      message={`${clientName} accepted a price with no card fee. Paying by credit card will now cost them ${formatMoney(feeAmount)} more, which they’ll see before they pay.`}
      footer={
        <>
          <Button title="Send with the fee" onPress={onConfirm} />
          <Button title="I’ll cover it" variant="text" onPress={onCoverFee} />
        </>
      }
      {...sheetProps}
    />
  );
}
