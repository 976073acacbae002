import {getAvailableScalePrefixes} from '@counterfoil/domain/capabilities';
import type {ScaleLabelLayout} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import type {SelectOption} from './storeFields';

const ITEM_DIGIT_COUNTS = [3, 4, 5, 6];
const FRACTION_DIGIT_COUNTS = [0, 1, 2, 3];

interface LayoutSelect {
  label: string;
  options: SelectOption[];
  value: string;
  onChange(value: string | null): void;
}

/** Offers only valid values and unused prefixes, so a layout needs no error state. */
export interface ScaleLayoutEditor {
  layouts: {
    title: string;
    selects: LayoutSelect[];
    remove: (() => void) | null;
  }[];
  /** Null when every prefix is in use. */
  addLayout: (() => void) | null;
}

export function useScaleLayoutEditor(
  layouts: ScaleLabelLayout[],
  onChange: (layouts: ScaleLabelLayout[]) => void,
): ScaleLayoutEditor {
  const {t} = useTranslation('settings');
  const [unusedPrefix] = getAvailableScalePrefixes(layouts);

  function createSelect<Field extends keyof ScaleLabelLayout>(
    layout: ScaleLabelLayout,
    field: Field,
    values: ScaleLabelLayout[Field][],
    getLabel: (value: ScaleLabelLayout[Field]) => string = String,
  ): LayoutSelect {
    return {
      label: t(`scale.${field as keyof ScaleLabelLayout}`),
      options: values.map(value => ({
        value: String(value),
        label: getLabel(value),
      })),
      value: String(layout[field]),
      onChange: text => {
        const value =
          values.find(candidate => String(candidate) === text) ?? layout[field];
        onChange(
          layouts.map(other =>
            other === layout ? {...layout, [field]: value} : other,
          ),
        );
      },
    };
  }

  return {
    layouts: layouts.map((layout, index) => {
      const otherLayouts = layouts.filter(other => other !== layout);
      return {
        title: t('scale.layout', {number: index + 1}),
        selects: [
          createSelect(
            layout,
            'prefix',
            getAvailableScalePrefixes(otherLayouts),
          ),
          createSelect(layout, 'itemDigitCount', ITEM_DIGIT_COUNTS),
          createSelect(layout, 'valueKind', ['weight', 'price'], kind =>
            t(`scale.${kind}`),
          ),
          createSelect(layout, 'decimalPlaces', FRACTION_DIGIT_COUNTS),
        ],
        remove: otherLayouts.length > 0 ? () => onChange(otherLayouts) : null,
      };
    }),
    addLayout: unusedPrefix
      ? () =>
          onChange([
            ...layouts,
            {
              prefix: unusedPrefix,
              itemDigitCount: 5,
              valueKind: 'weight',
              decimalPlaces: 3,
            },
          ])
      : null,
  };
}
