import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectEstimate } from '../../store/estimates';
import { abandonGeneration } from '../../store/generationRequests';
import { selectLineItemIds } from '../../store/lineItems';
import { replaceEstimateScreens } from '../estimateDetail/estimateNavigation';

/**
 * The button that gives up any generation and opens the editor.
 *
 * @param {string} estimateId
 * @returns {{title: string, onPress: () => void}}
 */
export function useStartBlank(estimateId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasContent = useSelector(
    state =>
      selectLineItemIds(state, estimateId).length > 0 ||
      Boolean(selectEstimate(state, estimateId)?.scopeText),
  );

  function openEditor() {
    dispatch(abandonGeneration(estimateId));
    replaceEstimateScreens(navigation, estimateId, 'Editor');
  }

  return {
    title: hasContent ? 'Go to estimate' : 'Start blank',
    onPress: openEditor,
  };
}
