import { showToast } from '../../components/Toast';
import { useDevice } from '../../store/deviceContext';

/** Hands a link to other apps. When none takes it, a toast offers to copy the link. */
export function useLinkActions() {
  const device = useDevice();

  async function copyLink(url) {
    await device.clipboard.copyText(url);
    showToast({ tone: 'success', message: 'Link copied' });
  }

  function offerCopy(message, url) {
    showToast({
      tone: 'danger',
      message,
      action: { label: 'Copy link', onPress: () => copyLink(url) },
    });
  }

  return {
    copyLink,
    openLink: url =>
      device.links
        .openBrowser(url)
        .catch(() => offerCopy('Couldn’t open the browser.', url)),
    shareLink: (url, message) =>
      device.share
        .shareText(message)
        .catch(() => offerCopy('Couldn’t share the link.', url)),
    textLink: (url, message, phone) =>
      device.links
        .composeSms({ phone, body: message })
        .catch(() => offerCopy('This phone can’t send texts.', url)),
  };
}
