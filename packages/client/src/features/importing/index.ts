export type {IssueDescription, OutcomeCount} from './describeSummary';
export {useSkippedRows, type SkippedRowDescription} from './skippedRows';
export * from './useExportOptions';
export * from './useImportResult';
export * from './useImportReview';
export type {ImportChoice} from './useImportSettings';
export * from './useImportWizard';
export type {PreviewTable} from './usePreviewTable';
