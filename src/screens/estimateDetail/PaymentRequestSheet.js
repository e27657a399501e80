import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { showToast } from '../../components/Toast';
import { formatTimestamp } from '../../domain/dates';
import { formatMoney } from '../../domain/format';
import { createPaymentMessage } from '../../domain/messages';
import {
  FUNDING_METHOD_LABELS,
  getRequestTitle,
  isSettledRequest,
} from '../../domain/payments';
import { PAYMENT_BADGES } from '../../domain/statuses';
import { describeError } from '../../store/errors';
import { cancelPaymentRequest } from '../../store/paymentRequests';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useOfflineReason } from '../../store/useOfflineReason';
import { spacing } from '../../theme';
import { RequestBreakdown } from './RequestBreakdown';
import { useLinkActions } from './useLinkActions';

function describeProgress(request, timeZone) {
  if (isSettledRequest(request)) {
    const method = FUNDING_METHOD_LABELS[request.paidMethod];
    return `Paid by ${method} · ${formatTimestamp(request.paidAt, timeZone)}`;
  }
  const requested = `Requested · ${formatTimestamp(request.createdAt, timeZone)}`;
  return request.status === 'requested'
    ? requested
    : `${requested} · ${PAYMENT_BADGES[request.status].label}`;
}

function LinkButtons({ request, records, onCopied }) {
  const { copyLink, shareLink } = useLinkActions();
  return (
    <Row gap={spacing.sm} stacksOnLargeText>
      <Button
        title="Share link"
        icon="share-variant-outline"
        isCompact
        style={styles.linkButton}
        onPress={() =>
          shareLink(
            request.linkUrl,
            createPaymentMessage({ ...records, request }),
          )
        }
      />
      <Button
        title="Copy link"
        icon="link-variant"
        variant="tinted"
        isCompact
        style={styles.linkButton}
        onPress={() => copyLink(request.linkUrl).then(onCopied)}
      />
    </Row>
  );
}

/**
 * One request's figures and actions.
 *
 * @param {object} props
 * @param {object} props.request
 * @param {{business: object, client: object, estimate: object}} props.records
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {(() => void) | false} props.onResend False if the request cannot be sent again.
 */
export function PaymentRequestSheet({
  request,
  records,
  isVisible,
  onClose,
  onResend,
}) {
  const dispatch = useDispatch();
  const offlineReason = useOfflineReason();
  const [cancelTargetId, setCancelTargetId] = useState(null);
  // If the client pays meanwhile, the confirmation gives way to the payment's figures.
  const isConfirmingCancel =
    cancelTargetId === request.id &&
    ['requested', 'canceled'].includes(request.status);

  const cancellation = useAsyncAction(async () => {
    await dispatch(cancelPaymentRequest(request.id));
    closeConfirmation();
    showToast({ message: 'Request canceled' });
  });

  function openConfirmation() {
    cancellation.clearError();
    setCancelTargetId(request.id);
  }

  function closeConfirmation() {
    setCancelTargetId(null);
    onClose();
  }

  const footer =
    request.status === 'requested' ? (
      <>
        <LinkButtons request={request} records={records} onCopied={onClose} />
        <Button
          title="Cancel request"
          variant="dangerText"
          disabledReason={offlineReason}
          onPress={openConfirmation}
        />
      </>
    ) : (
      <>
        {onResend && (
          <Button
            title="Re-send request"
            disabledReason={offlineReason}
            onPress={onResend}
          />
        )}
        <Button
          title="Close"
          variant={onResend ? 'text' : 'tinted'}
          onPress={onClose}
        />
      </>
    );

  return (
    <>
      <Sheet
        isVisible={isVisible && !isConfirmingCancel}
        onClose={onClose}
        title={getRequestTitle(request)}
        message={describeProgress(request, records.business.timeZone)}
        footer={footer}
      >
        {request.status === 'failed' && (
          <Notice
            tone="danger"
            title="The payment didn’t go through."
            message={request.failureReason}
          />
        )}
        <RequestBreakdown request={request} />
      </Sheet>
      <ConfirmSheet
        isVisible={isConfirmingCancel}
        onClose={closeConfirmation}
        title="Cancel this request?"
        message={`${records.client.name} won’t be able to pay the ${formatMoney(request.baseAmount)} from this link. You can request it again later.`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep it"
        isDestructive
        isLoading={cancellation.isPending}
        disabledReason={offlineReason}
        error={cancellation.error && describeError(cancellation.error)}
        onConfirm={cancellation.run}
      />
    </>
  );
}

const styles = StyleSheet.create({ linkButton: { flexGrow: 1 } });
