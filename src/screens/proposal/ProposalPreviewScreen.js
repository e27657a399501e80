import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../store/deviceContext';
import { describeError } from '../../store/errors';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useOfflineReason } from '../../store/useOfflineReason';
import { makeStyles, radii, spacing } from '../../theme';
import { EstimateGate } from '../estimateDetail/EstimateGate';
import { replaceEstimateScreens } from '../estimateDetail/estimateNavigation';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { PhotosSheet } from './PhotosSheet';
import {
  createProposalHtml,
  createProposalPdf,
  selectPhotos,
  selectProposal,
} from './proposalContent';
import { SendSheets, getFirstSendSheet } from './SendSheets';
import { useProposalImages } from './useProposalImages';
import { useSendProposal } from './useSendProposal';

const TITLE = 'Preview';

function ProposalPage({ proposal, images }) {
  const styles = useStyles();
  const { WebView } = useDevice();
  const html = useMemo(
    () => createProposalHtml(proposal, images),
    [proposal, images],
  );
  return (
    <View style={styles.page}>
      <WebView
        source={{ html }}
        accessibilityLabel="Proposal preview"
        style={styles.flexible}
      />
    </View>
  );
}

function ProposalPreview({ estimateId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const device = useDevice();
  const offlineReason = useOfflineReason();
  const proposal = useSelector(state => selectProposal(state, estimateId));
  const photos = useSelector(state => selectPhotos(state, estimateId));
  const { images, loadImages, reload } = useProposalImages(proposal);
  const [openSheet, setOpenSheet] = useState(null);

  const sending = useSendProposal(proposal, loadImages);
  const saving = useAsyncAction(async () => {
    const pdf = await createProposalPdf(device, proposal, await loadImages());
    await device.share.shareFile(pdf);
  });

  // The status also changes by sync: after a lost response, or when a teammate sends it.
  const isSent = proposal.estimate.status !== 'draft';
  useEffect(() => {
    if (isSent) {
      replaceEstimateScreens(navigation, estimateId, 'EstimateDetail');
    }
  }, [estimateId, isSent, navigation]);

  function choosePhotos() {
    sending.clearError();
    setOpenSheet('photos');
  }

  const footer = (
    <>
      {sending.error && (
        <Notice
          tone="danger"
          title="Not sent."
          message={describeError(sending.error)}
          action={
            sending.error.code === 'pdf_too_large'
              ? { label: 'Choose photos', onPress: choosePhotos }
              : undefined
          }
        />
      )}
      {saving.error && (
        <Notice tone="danger" message="Couldn’t save the PDF. Try again." />
      )}
      <Row gap={spacing.sm} align="flex-start" stacksOnLargeText>
        <Button
          title="Save PDF"
          variant="outline"
          isLoading={saving.isPending}
          isDisabled={sending.isPending}
          onPress={saving.run}
        />
        <Button
          title="Send"
          icon="send"
          isLoading={sending.isPending}
          isDisabled={saving.isPending}
          disabledReason={offlineReason}
          style={styles.sendButton}
          onPress={() => setOpenSheet(getFirstSendSheet(proposal))}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      contentStyle={styles.body}
      footer={footer}
    >
      <SyncBanner />
      {images?.error && (
        <Notice
          tone="warning"
          message="Some pictures couldn’t be loaded, so they’re missing here."
          action={{ label: 'Retry', onPress: reload }}
        />
      )}
      {images ? (
        <ProposalPage proposal={proposal} images={images} />
      ) : (
        <SkeletonRows rowCount={6} label="Preparing the proposal" />
      )}
      {images && (
        <Text variant="caption" align="center">
          Pinch to zoom
        </Text>
      )}
      {photos.length > 0 && (
        <Card isPadded={false}>
          <ListRow
            icon="image-multiple-outline"
            title="Photos"
            subtitle={`${proposal.photoIds.length} of ${photos.length} on the proposal`}
            onPress={choosePhotos}
          />
        </Card>
      )}
      <PhotosSheet
        photos={photos}
        isVisible={openSheet === 'photos'}
        onClose={() => setOpenSheet(null)}
      />
      <SendSheets
        proposal={proposal}
        openSheet={openSheet}
        onOpenSheet={setOpenSheet}
        onSend={sending.run}
      />
    </Screen>
  );
}

export function ProposalPreviewScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <EstimateGate estimateId={estimateId} title={TITLE}>
      <ProposalPreview estimateId={estimateId} />
    </EstimateGate>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  body: { gap: spacing.sm, padding: spacing.gap },
  page: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  flexible: { flex: 1 },
  sendButton: { flexGrow: 1 },
}));
