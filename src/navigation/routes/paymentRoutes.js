import { EstimateDetailScreen } from '../../screens/estimateDetail/EstimateDetailScreen';
import { FeePolicyScreen } from '../../screens/feePolicy/FeePolicyScreen';
import { RequestPaymentScreen } from '../../screens/payments/RequestPaymentScreen';
import { ProposalPreviewScreen } from '../../screens/proposal/ProposalPreviewScreen';

/** Screens by route name: estimate detail, proposal, payments and fee policy. */
export const paymentRoutes = {
  EstimateDetail: EstimateDetailScreen,
  FeePolicy: FeePolicyScreen,
  ProposalPreview: ProposalPreviewScreen,
  RequestPayment: RequestPaymentScreen,
};
