import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { showToast } from '../../components/Toast';
import { formatEstimateName } from '../../domain/format';
import { duplicateEstimate } from '../../store/estimates';
import { showErrorToast } from '../forms/showErrorToast';
import { DeleteSheet } from './DeleteSheet';
import { ReviseSheet } from './ReviseSheet';
import { useEstimateRecords } from './useEstimateRecords';

/**
 * Duplicate, Revise and Delete, with their confirmations. Render it inside an EstimateGate.
 *
 * @param {object} props
 * @param {string} props.estimateId
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose
 * @param {import('../../components/ActionMenuSheet').MenuAction[]} [props.extraActions] Listed first.
 */
export function EstimateActionsSheet({
  estimateId,
  isVisible,
  onClose,
  extraActions = [],
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { estimate } = useEstimateRecords(estimateId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function duplicate() {
    try {
      const copyId = await dispatch(duplicateEstimate(estimateId));
      showToast({ tone: 'success', message: 'Copied to a new draft' });
      navigation.push('Editor', { estimateId: copyId });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <ActionMenuSheet
        title={formatEstimateName(estimate)}
        isVisible={isVisible}
        onClose={onClose}
        actions={[
          ...extraActions,
          {
            label: 'Duplicate',
            description: 'A new draft with this scope and these items',
            icon: 'content-copy',
            onPress: duplicate,
          },
          estimate.status !== 'draft' && {
            label: 'Revise',
            description: 'Change it and send a new version',
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('revise'),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ReviseSheet
        estimateId={estimateId}
        isVisible={openSheet === 'revise'}
        onClose={closeSheet}
      />
      <DeleteSheet
        estimateId={estimateId}
        isVisible={openSheet === 'delete'}
        onClose={closeSheet}
      />
    </>
  );
}
