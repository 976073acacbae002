import type {NoticeDetails} from '@counterfoil/domain/notices';
import type {TFunction} from 'i18next';
import type {Command} from './commands';
import type {AttentionTarget} from './types';

export function createLink(label: string, target: AttentionTarget): Command {
  return {label, variant: 'secondary', target};
}

/** Returns the screens on which the owner can check or correct what a notice reports. */
export function listNoticeLinks(
  details: NoticeDetails,
  t: TFunction<'attention'>,
): Command[] {
  const linkBill = (
    billId: string,
    label: string = t('actions.openBill'),
  ): Command => createLink(label, {screen: 'bill', billId});
  const linkItem = (itemId: string): Command =>
    createLink(t('actions.openItem'), {screen: 'item', itemId});

  switch (details.kind) {
    case 'duplicateCustomerPhone':
      return [];
    case 'duplicateItemCode':
      return [linkItem(details.itemId)];
    case 'inactiveItem':
      return [linkItem(details.itemId), linkBill(details.billId)];
    case 'inactiveCounter':
      return [
        createLink(t('actions.openCounters'), {screen: 'counters'}),
        linkBill(details.billId),
      ];
    case 'duplicateBillNumber':
    case 'duplicateSerialNumber':
      return [
        linkBill(details.otherBillId, t('actions.openFirstBill')),
        linkBill(details.billId, t('actions.openSecondBill')),
      ];
    default:
      return [linkBill(details.billId)];
  }
}
