export {AppText} from './AppText';
export {Badge} from './Badge';
export {Banner, ErrorBanner} from './Banner';
export {BottomSheet} from './BottomSheet';
export {Button, type Action} from './Button';
export {Card, RowGroup, Section} from './Card';
export {Chip, ChipGroup} from './Chips';
export {DateRangeControl} from './DateRangeControl';
export {EmptyState, ErrorState, type EmptyStateProps} from './EmptyState';
export {useConfirm, useToast} from './feedback/FeedbackProvider';
export {useDiscardGuard} from './feedback/useDiscardGuard';
export {DateField, DateInput} from './fields/DateField';
export {FieldRow} from './fields/FieldFrame';
export {Select, SelectField} from './fields/SelectField';
export {SwitchField, SwitchRow} from './fields/SwitchField';
export {
  DecimalField,
  IntegerField,
  LabeledInput,
  TextField,
} from './fields/TextField';
export {FigureCard} from './FigureCard';
export {FormSheet, SubmitFooter} from './forms';
export {Icon, IconBox, type IconName} from './Icon';
export {FloatingButton, IconButton} from './IconButton';
export {KeyValueCard, KeyValueRow, KeyValueRows} from './KeyValueRow';
export {Column, Divider, Row} from './layout';
export {List} from './List';
export {ListCard, ListRow} from './ListRow';
export {Screen} from './Screen';
export {SearchBar} from './SearchBar';
export {SegmentedControl} from './SegmentedControl';
export {Skeleton} from './Skeleton';
export {Stepper} from './Stepper';
export {SwipeActions} from './SwipeActions';
export {OfflineBanner, SyncBadge} from './SyncBadge';
export {Touchable} from './Touchable';
