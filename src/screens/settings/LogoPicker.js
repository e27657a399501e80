import { useState } from 'react';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Avatar } from '../../components/Avatar';
import { RowsCard } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Spinner } from '../../components/Spinner';
import { Column } from '../../components/Stack';
import { useAsyncAction } from '../../store/useAsyncAction';
import { useDevice } from '../../store/deviceContext';
import { describeError } from '../../store/errors';

const PREVIEW_SIZE = 56;
// PNG keeps a logo's transparent background.
const RESIZE_OPTIONS = { maxSize: 600, mimeType: 'image/png' };

const DENIAL_MESSAGES = {
  camera: 'Allow the camera to take a photo of your logo.',
  photos: 'Allow photo access to choose your logo.',
};

/**
 * @param {object} props
 * @param {string} props.businessName
 * @param {string|null} [props.uri] the current logo
 * @param {boolean} [props.hasLogo] true also while the logo's file is downloading
 * @param {string|false} [props.disabledReason]
 * @param {(logo: import('../../device/types').LocalFile | null) => Promise<void> | void} props.onChange
 */
export function LogoPicker({
  businessName,
  uri,
  hasLogo = Boolean(uri),
  disabledReason,
  onChange,
}) {
  const { imagePicker, images, links, permissions } = useDevice();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState(null);

  async function pickLogo(permission) {
    if ((await permissions.request(permission)) === 'denied') {
      setDeniedPermission(permission);
      return;
    }
    const image =
      permission === 'camera'
        ? await imagePicker.takePhoto()
        : (await imagePicker.pickImages({ limit: 1 }))?.[0];
    if (image) {
      await onChange(await images.resize(image.uri, RESIZE_OPTIONS));
    }
  }

  const change = useAsyncAction(async source => {
    setDeniedPermission(null);
    await (source ? pickLogo(source) : onChange(null));
  });

  const isMonogramShown = uri || businessName.trim() !== '';
  return (
    <Column>
      <RowsCard>
        <ListRow
          title={hasLogo ? 'Change logo' : 'Add your logo'}
          titleColor={disabledReason ? 'textMuted' : 'primary'}
          subtitle={disabledReason || 'It goes on every proposal.'}
          leading={
            isMonogramShown ? (
              <Avatar
                name={businessName}
                source={uri ? { uri } : undefined}
                size={PREVIEW_SIZE}
                isBusiness
              />
            ) : (
              <IconCircle icon="camera-plus-outline" size={PREVIEW_SIZE} />
            )
          }
          trailing={change.isPending && <Spinner label="Saving logo" />}
          isDisabled={Boolean(disabledReason) || change.isPending}
          onPress={() => setIsMenuVisible(true)}
        />
      </RowsCard>
      {deniedPermission && (
        <PermissionNotice
          message={DENIAL_MESSAGES[deniedPermission]}
          onOpenSettings={links.openSettings}
        />
      )}
      {change.error && (
        <Notice
          tone="danger"
          title="Logo not changed."
          message={describeError(change.error)}
        />
      )}
      <ActionMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title="Your logo"
        actions={[
          {
            label: 'Choose from library',
            icon: 'image-outline',
            onPress: () => change.run('photos'),
          },
          {
            label: 'Take a photo',
            icon: 'camera-outline',
            onPress: () => change.run('camera'),
          },
          hasLogo && {
            label: 'Remove logo',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => change.run(null),
          },
        ]}
      />
    </Column>
  );
}
