import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { runAfterSheetCloses } from '../../components/sheetTransition';
import { showToast } from '../../components/Toast';
import { areFeeBreakdownsEqual } from '../../domain/fees';
import { formatMoney } from '../../domain/format';
import { createPaymentMessage } from '../../domain/messages';
import {
  createPaymentRequest,
  selectPaymentRequest,
} from '../../store/paymentRequests';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useLinkActions } from '../estimateDetail/useLinkActions';

/**
 * Sends the request `requestId`, and leaves the screen once the store has it. That also covers
 * a request whose response was lost and which arrives by sync.
 *
 * @param {object} options
 * @param {string} options.requestId The same for every attempt, so a retry creates no second request.
 * @param {{business: object, client: object, estimate: object}} options.records
 * @param {object[]} options.feeBreakdowns Those on screen, which an earlier attempt may not have.
 * @param {() => void} options.onSent
 * @param {() => void} options.onPreviewChanged
 */
export function useSendRequest({
  requestId,
  records,
  feeBreakdowns,
  onSent,
  onPreviewChanged,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { textLink } = useLinkActions();
  const request = useSelector(state => selectPaymentRequest(state, requestId));
  const isSent = Boolean(request);

  const finish = useEffectEvent(() => {
    const { client } = records;
    onSent();
    navigation.goBack();
    const amount = formatMoney(request.baseAmount);
    if (!areFeeBreakdownsEqual(request.feeBreakdowns, feeBreakdowns)) {
      showToast({
        tone: 'warning',
        message: `Your request for ${amount} had already gone through, without your latest changes. To change it, cancel it first.`,
      });
    } else if (request.deliveryChannel === 'email') {
      showToast({
        tone: 'success',
        message: `Request for ${amount} sent to ${client.email}`,
      });
    }
    if (request.deliveryChannel === 'sms') {
      const message = createPaymentMessage({ ...records, request });
      runAfterSheetCloses(() =>
        textLink(request.linkUrl, message, client.phone),
      );
    }
  });

  useEffect(() => {
    if (isSent) {
      finish();
    }
  }, [isSent]);

  const sending = useAsyncAction(async (input, preview) => {
    try {
      await dispatch(
        createPaymentRequest({
          ...input,
          id: requestId,
          expectedClientCharge: preview.clientCharge,
          expectedNetPayout: preview.netPayout,
          expectedRemainingAmount: preview.remainingAmount,
        }),
      );
    } catch (error) {
      if (error.code === 'preview_changed') {
        onPreviewChanged();
      }
      throw error;
    }
  });

  // Leaving now would hide a refusal, and a client with only a phone would get no text.
  usePreventRemove(sending.isPending && !isSent, () =>
    showToast({ tone: 'neutral', message: 'Still sending your request…' }),
  );

  return sending;
}
