import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import {
  abandonGeneration,
  selectHasDraftContent,
} from '../../store/generationRequests';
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
  const hasContent = useSelector(state =>
    selectHasDraftContent(state, estimateId),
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
