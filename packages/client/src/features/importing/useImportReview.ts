import type {
  ImportPreview,
  UploadedImport,
} from '@counterfoil/domain/importing';
import {priceSchema} from '@counterfoil/domain/validation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';
import {useValidateValue} from '../forms';
import {omitDefaultTax, usesDefaultTax} from './defaultTax';
import {
  describeIssueWithHint,
  describeSummary,
  type SummaryDescription,
} from './describeSummary';
import {importsApi} from './importsApi';
import {useImportSettings, type ImportChoice} from './useImportSettings';
import {usePreviewTable, type PreviewTable} from './usePreviewTable';

type OpenSetting = 'amountUnit' | 'defaultTaxPercent';

export interface ImportReview {
  /** What the file leaves open. The import waits for each answer. */
  questions: ImportChoice[];
  columnChoices: ImportChoice[];
  columnNotes: string[];
  optionChoices: ImportChoice[];
  /** Null unless items are imported. */
  defaultPrice: {
    text: string;
    error: string | null;
    setText(text: string): void;
  } | null;
  /** Undefined until the first preview has loaded. */
  summary: SummaryDescription | undefined;
  table: PreviewTable;
  isPreviewing: boolean;
  error: unknown;
  retryPreview(): void;
  confirmLabel: string;
  canConfirm: boolean;
  isConfirming: boolean;
  confirm(): Promise<void>;
}

/** Lists the settings for which a wrong guess would give wrong prices or wrong tax. */
function listOpenSettings(preview: ImportPreview | undefined): OpenSetting[] {
  const names: OpenSetting[] = [];
  if (preview?.mayUseMinorUnit) {
    names.push('amountUnit');
  }
  if (preview?.issueGroups.some(({examples}) => usesDefaultTax(examples))) {
    names.push('defaultTaxPercent');
  }
  return names;
}

export function useImportReview(
  file: UploadedImport,
  onConfirmed: () => void,
): ImportReview {
  const {t} = useTranslation(['importing', 'common']);
  const formatters = useFormatters();
  const validateValue = useValidateValue();
  const {settings, overrides, choices, columnChoices} = useImportSettings(file);
  const [priceText, setPriceText] = useState('');
  const defaultPrice = validateValue(priceSchema.optional(), priceText);
  const request = {
    id: file.id,
    settings: {...settings, defaultPrice: defaultPrice.value},
  };
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = importsApi.usePreviewImportQuery(request);
  const [confirmImport, confirmation] = importsApi.useConfirmImportMutation();
  const isItems = file.kind === 'items';

  const questions: ImportChoice[] = listOpenSettings(preview).map(name => ({
    ...choices[name],
    hint: t(`questions.${name}`),
    ...(!(name in overrides) && {
      value: '',
      emptyLabel: t('common:fields.choose'),
    }),
  }));
  if (questions.some(({id}) => id === 'defaultTaxPercent')) {
    questions.push(choices.defaultPriceIncludesTax);
  }
  const optionChoices = (
    isItems
      ? Object.values(choices)
      : [choices.amountUnit, choices.decimalSeparator]
  ).filter(choice => !questions.some(({id}) => id === choice.id));
  const changeCount = preview
    ? preview.counts.created + preview.counts.updated
    : 0;
  const visiblePreview =
    preview && !('defaultTaxPercent' in overrides)
      ? omitDefaultTax(preview)
      : preview;

  return {
    questions,
    columnChoices,
    columnNotes: (preview?.columnIssues ?? []).map(issue =>
      describeIssueWithHint(issue, t),
    ),
    optionChoices,
    defaultPrice: isItems
      ? {text: priceText, error: defaultPrice.error, setText: setPriceText}
      : null,
    summary: visiblePreview && describeSummary(visiblePreview, t, formatters),
    table: usePreviewTable(file.kind, visiblePreview?.rows),
    isPreviewing: isFetching,
    error: error ?? confirmation.error,
    retryPreview: () => {
      confirmation.reset();
      refetch();
    },
    confirmLabel: isFetching
      ? t('review.checking')
      : t('review.confirm', {
          count: changeCount,
          total: formatters.formatCount(changeCount),
        }),
    canConfirm:
      !isFetching &&
      !error &&
      !defaultPrice.error &&
      questions.every(question => question.value),
    isConfirming: confirmation.isLoading,
    async confirm() {
      if ((await confirmImport(request)).data) {
        onConfirmed();
      }
    },
  };
}
