export {Badge} from './Badge';
export {Banner} from './Banner';
export {Button, IconButton} from './Button';
export {ButtonLink} from './ButtonLink';
export {Card} from './Card';
export {Checkbox} from './Checkbox';
export {Combobox} from './Combobox';
export {ConfirmProvider, useConfirm} from './ConfirmProvider';
export {DateRangeControl} from './DateRangeControl';
export {Deferred} from './Deferred';
export {DetailList, DetailRow, KeyValueList} from './DetailList';
export {Dialog} from './Dialog';
export {DiscardGuard} from './DiscardGuard';
export {EmptyState} from './EmptyState';
export {ErrorBanner, ErrorState} from './ErrorState';
export {Field, FieldGrid} from './Field';
export {FigureCard, FigureGrid} from './FigureCard';
export {Form} from './Form';
export {FormDialog} from './FormDialog';
export {
  DateField,
  DecimalField,
  IntegerField,
  SelectField,
  TextField,
  type FormBinding,
} from './formFields';
export {IconBox} from './IconBox';
export {KeyHint} from './KeyHint';
export {createLazyComponent, usePreloadLazyComponents} from './lazyComponents';
export {Menu} from './Menu';
export {NoMatchesState} from './NoMatchesState';
export type {Option} from './option';
export {Page, Toolbar} from './Page';
export {Progress, Spinner} from './Progress';
export {SearchInput} from './SearchInput';
export {SegmentedControl} from './SegmentedControl';
export {Select} from './Select';
export {Skeleton, SkeletonRows} from './Skeleton';
export {Switch} from './Switch';
export {SwitchField} from './SwitchField';
export type {Column} from './table/columns';
export {DataTable} from './table/DataTable';
export type {Sort} from './table/sorting';
export {TwoLineCell} from './table/TwoLineCell';
export {TabLinks, Tabs} from './Tabs';
export {ToastProvider, useToast} from './ToastProvider';
export {TONE_CLASSES, type Tone} from './tones';
