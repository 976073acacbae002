import type {
  Notice,
  NoticeDetails,
  NoticeKind,
} from '@counterfoil/domain/notices';
import {formatPhone} from '@counterfoil/domain/receipt';
import {useTranslation} from 'react-i18next';
import {useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';
import type {Command} from './commands';
import {listNoticeLinks} from './noticeLinks';
import {noticesApi} from './noticesApi';
import type {AttentionGroup, AttentionRow, AttentionTopic} from './types';
import {useMergeChoices} from './useMergeChoices';

/** In display order: what may have cost money comes first. */
const TOPICS_BY_KIND: Record<NoticeKind, AttentionTopic> = {
  overReturn: 'return',
  voidCreditNote: 'return',
  returnOfCancelledBill: 'return',
  duplicateSerialNumber: 'item',
  discountAboveLimit: 'bill',
  duplicateItemCode: 'item',
  duplicateCustomerPhone: 'customer',
  duplicateBillNumber: 'bill',
  duplicateCreditNoteNumber: 'return',
  lateBill: 'bill',
  lateCreditNote: 'return',
  wrongClock: 'clock',
  inactiveItem: 'item',
  inactiveCounter: 'counter',
};
const NOTICE_KINDS = Object.keys(TOPICS_BY_KIND) as NoticeKind[];

export function useNoticeGroups(
  notices: readonly Notice[],
): AttentionGroup<Command>[] {
  const {t} = useTranslation('attention');
  const {formatDateTime, formatMoney} = useFormatters();
  const store = useCurrentStore();
  const getMergeChoices = useMergeChoices(notices);
  const [resolveNotices] = noticesApi.useResolveNoticesMutation();

  function createResolution(label: string, resolved: Notice[]): Command {
    return {
      label,
      variant: 'ghost',
      async execute() {
        await resolveNotices({noticeIds: resolved.map(({id}) => id)}).unwrap();
      },
    };
  }

  function createGroupResolution(resolved: Notice[]): Command {
    const label = t('resolveAll.action', {rowCount: resolved.length});
    return {
      ...createResolution(label, resolved),
      prompt: {
        title: t('resolveAll.title', {rowCount: resolved.length}),
        message: t('resolveAll.message'),
        confirmLabel: t('resolveAll.confirm'),
      },
    };
  }

  function formatMessage(details: NoticeDetails): string {
    return t(`notices.${details.kind}.message`, {
      replace: {
        ...details,
        phone: 'phone' in details && formatPhone(details.phone, store),
        amount: 'refundTotal' in details && formatMoney(details.refundTotal),
        billTime:
          'billCreatedAt' in details && formatDateTime(details.billCreatedAt),
      },
    });
  }

  function describeNotice(notice: Notice): AttentionRow<Command> {
    const {id, details, createdAt} = notice;
    const isDuplicatePhone = details.kind === 'duplicateCustomerPhone';
    const merge = isDuplicatePhone ? getMergeChoices(details) : null;
    return {
      id,
      message: formatMessage(details),
      captions: merge?.captions ?? [formatDateTime(createdAt)],
      actions: [
        ...(merge?.commands ?? listNoticeLinks(details, t)),
        createResolution(
          t(isDuplicatePhone ? 'merge.keepBoth' : 'actions.resolve'),
          [notice],
        ),
      ],
    };
  }

  return NOTICE_KINDS.map(kind => {
    const rows = notices.filter(({details}) => details.kind === kind);
    return {
      id: kind,
      topic: TOPICS_BY_KIND[kind],
      tone: 'warning',
      title: t(`notices.${kind}.title`),
      advice: t(`notices.${kind}.advice`),
      rowCount: rows.length,
      rows: rows.map(describeNotice),
      actions: rows.length > 1 ? [createGroupResolution(rows)] : [],
    };
  });
}
