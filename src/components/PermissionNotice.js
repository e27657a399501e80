import { Notice } from './Notice';

/** @param {{title?: string, message: string, icon?: string, onOpenSettings: () => void}} props */
export function PermissionNotice({
  icon = 'lock-outline',
  onOpenSettings,
  ...noticeProps
}) {
  return (
    <Notice
      tone="warning"
      icon={icon}
      action={{ label: 'Open settings', onPress: onOpenSettings }}
      {...noticeProps}
    />
  );
}
