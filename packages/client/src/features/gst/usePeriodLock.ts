import {
  lockPeriodSchema,
  type ReturnPeriod,
  type ReturnVersion,
} from '@counterfoil/domain/gstReturns';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {gstApi} from './gstApi';

const lockFormSchema = lockPeriodSchema.pick({receivedThrough: true});

interface LockValues {
  /** Blank stands for the newest version. */
  receivedThrough?: string;
}

interface LockForm extends SubmitForm<LockValues> {
  isLoadingVersions: boolean;
  versionsError: unknown;
  refetchVersions(): unknown;
  versionOptions: {value: string; label: string}[];
  /** Undefined while the versions load, and for a period without documents. */
  selectedVersion: ReturnVersion | undefined;
}

export function useLockForm(
  period: ReturnPeriod,
  onLocked: () => void,
): LockForm {
  const {t} = useTranslation('gst');
  const {formatMoney, formatDateTime} = useFormatters();
  const versionsQuery = gstApi.useListReturnVersionsQuery(period);
  const [lockPeriod] = gstApi.useLockPeriodMutation();
  const versions = versionsQuery.currentData?.rows ?? [];
  const findVersion = ({
    receivedThrough,
  }: LockValues): ReturnVersion | undefined =>
    versions.find(version => version.receivedThrough === receivedThrough) ??
    versions[0];
  const submitForm = useSubmitForm<LockValues>({
    schema: lockFormSchema,
    defaultValues: {receivedThrough: ''},
    async onSubmit(values) {
      await lockPeriod({
        period,
        receivedThrough: findVersion(values)?.receivedThrough,
      }).unwrap();
      onLocked();
    },
  });
  return {
    ...submitForm,
    isLoadingVersions: versionsQuery.isFetching,
    versionsError: versionsQuery.error,
    refetchVersions: versionsQuery.refetch,
    versionOptions: versions.map((version, index) => ({
      value: index === 0 ? '' : version.receivedThrough,
      label: t(index === 0 ? 'lock.newestVersion' : 'lock.earlierVersion', {
        value: formatMoney(version.taxableAmount, {fixed: true}),
        time: formatDateTime(version.lastReceivedAt),
      }),
    })),
    selectedVersion: findVersion(submitForm.form.watch()),
  };
}

interface PeriodUnlock {
  unlockPeriod(period: ReturnPeriod): unknown;
  isUnlocking: boolean;
  unlockError: unknown;
}

export function usePeriodUnlock(): PeriodUnlock {
  const [unlockPeriod, {isLoading, error}] = gstApi.useUnlockPeriodMutation();
  return {unlockPeriod, isUnlocking: isLoading, unlockError: error};
}
