import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {useBindCommands, type Command, type CommandHandlers} from './commands';
import {noticesApi} from './noticesApi';
import {selectOwnNoticeCount} from './selectors';
import type {AttentionGroup} from './types';
import {useNoticeGroups} from './useNoticeGroups';
import {useRejectionGroups} from './useRejectionGroups';

const INITIAL_ROW_LIMIT = 3;
const ROW_LIMIT_STEP = 20;

export interface Attention {
  groups: AttentionGroup[];
  /** Set when the server holds more notices than it lists. */
  overflowMessage: string | null;
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
}

/** Lists the rejected rows on this device and, for an owner, the store's notices. */
export function useAttention(handlers: CommandHandlers): Attention {
  const {t} = useTranslation('attention');
  const bindCommands = useBindCommands(handlers);
  const [rowLimits, setRowLimits] = useState<Record<string, number>>({});
  // The pulled count lets an empty list show without a connection.
  const hasNotices = useAppSelector(selectOwnNoticeCount) > 0;
  const {currentData, error, refetch} = noticesApi.useGetNoticesQuery(
    undefined,
    {
      skip: !hasNotices,
      refetchOnMountOrArgChange: true,
    },
  );
  const {rows: notices = [], totalCount = 0} = currentData ?? {};
  const groups = [...useRejectionGroups(), ...useNoticeGroups(notices)];

  function bindGroup(group: AttentionGroup<Command>): AttentionGroup {
    const rowLimit = rowLimits[group.id] ?? INITIAL_ROW_LIMIT;
    const showMore: Command = {
      label: t('actions.showMore'),
      variant: 'ghost',
      execute: async () =>
        setRowLimits(limits => ({
          ...limits,
          [group.id]: rowLimit + ROW_LIMIT_STEP,
        })),
    };
    return {
      ...group,
      rows: group.rows
        .slice(0, rowLimit)
        .map(row => ({...row, actions: bindCommands(row.id, row.actions)})),
      actions: bindCommands(
        group.id,
        group.rowCount > rowLimit
          ? [showMore, ...group.actions]
          : group.actions,
      ),
    };
  }

  return {
    groups: groups.filter(group => group.rowCount > 0).map(bindGroup),
    overflowMessage:
      totalCount > notices.length
        ? t('overflow', {listedCount: notices.length, totalCount})
        : null,
    isLoading: hasNotices && !currentData && !error,
    error,
    refetch: () => void refetch(),
  };
}
