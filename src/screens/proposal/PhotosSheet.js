import { Image } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Sheet } from '../../components/Sheet';
import { updateCapture } from '../../store/captures';
import { useCaptureUri } from '../../store/media';
import { makeStyles, radii } from '../../theme';
import { showErrorToast } from '../forms/showErrorToast';

function PhotoRow({ photo, title }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { uri } = useCaptureUri(photo);

  function setIsShown(showOnProposal) {
    dispatch(updateCapture({ id: photo.id, fields: { showOnProposal } })).catch(
      showErrorToast,
    );
  }

  return (
    <CheckboxRow
      title={title}
      subtitle={photo.showOnProposal ? 'On the proposal' : 'Not shown'}
      leading={
        <Image
          aria-hidden
          source={uri ? { uri } : undefined}
          resizeMethod="resize"
          style={styles.thumbnail}
        />
      }
      isChecked={photo.showOnProposal}
      onChange={setIsShown}
    />
  );
}

/** "Show on proposal" for each photo. */
export function PhotosSheet({ photos, isVisible, onClose }) {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Show on proposal"
      message="Your client sees the photos you check."
      footer={<Button title="Done" onPress={onClose} />}
    >
      <RowsCard>
        {photos.map((photo, index) => (
          <PhotoRow key={photo.id} photo={photo} title={`Photo ${index + 1}`} />
        ))}
      </RowsCard>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: {
    width: 72,
    height: 54,
    borderRadius: radii.field,
    backgroundColor: colors.neutralTint,
  },
}));
