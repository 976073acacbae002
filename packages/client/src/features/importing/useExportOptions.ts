import {IMPORT_KINDS, type ImportKind} from '@counterfoil/domain/importing';
import {useTranslation} from 'react-i18next';
import type {RequestArgs} from '../../services';

export interface ExportOption {
  id: ImportKind | 'archive';
  label: string;
  description: string;
  request: RequestArgs;
}

export function useExportOptions(): ExportOption[] {
  const {t} = useTranslation('importing');
  return ([...IMPORT_KINDS, 'archive'] as const).map(id => ({
    id,
    label: t(`exports.${id}.label`),
    description: t(`exports.${id}.description`),
    request:
      id === 'archive'
        ? {url: '/exports/archive'}
        : {url: '/exports/list', params: {kind: id}},
  }));
}
