import type { Services } from '../../services/create-services';
import { ItemNotAllowedError } from '../../sync/outbox-changes';

/** Resolves with true once `write` has succeeded. A failed write opens a dialog that offers Retry. */
export async function runWrite(services: Services, write: () => Promise<void>): Promise<boolean> {
  const { device, i18n } = services;
  try {
    await write();
    return true;
  } catch (error) {
    if (error instanceof ItemNotAllowedError) return false;
    device.playHaptic('error');
    const shouldRetry = await device.showConfirmDialog({
      title: i18n.t('outbox:writeFailed.title'),
      message: i18n.t('outbox:writeFailed.message'),
      confirmLabel: i18n.t('retry'),
      cancelLabel: i18n.t('cancel'),
    });
    return shouldRetry && runWrite(services, write);
  }
}
