import {
  DEFAULT_SCALE_LABEL_LAYOUTS,
  getDefaultCapabilities,
} from '@counterfoil/domain/capabilities';
import {
  CAPABILITIES,
  storeProfileSchema,
  type Capability,
  type ScaleLabelLayout,
  type ShopType,
} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useUpdateStore} from './settingsApi';
import {useStoreFields, type SelectOption} from './storeFields';
import {
  useScaleLayoutEditor,
  type ScaleLayoutEditor,
} from './useScaleLayoutEditor';

export type {ScaleLayoutEditor};

const shopFeaturesSchema = storeProfileSchema.pick({
  shopType: true,
  capabilities: true,
  scaleLabelLayouts: true,
});
type ShopFeatures = z.infer<typeof shopFeaturesSchema>;

interface CapabilitySwitch {
  capability: Capability;
  label: string;
  hint: string;
  value: boolean;
  onChange(isEnabled: boolean): void;
}

export interface ShopFeaturesForm extends SubmitForm<ShopFeatures> {
  shopType: ShopType | null;
  shopTypeOptions: SelectOption<ShopType>[];
  /** Also enables the capabilities of that shop type, and keeps those that are saved. */
  changeShopType(shopType: ShopType | null): void;
  capabilitySwitches: CapabilitySwitch[];
  /** Null while the scaleLabels capability is off. */
  scaleLayoutEditor: ScaleLayoutEditor | null;
}

const MARK_DIRTY = {shouldDirty: true};

export function useShopFeaturesForm(onSaved?: () => void): ShopFeaturesForm {
  const {t} = useTranslation('settings');
  const store = useCurrentStore();
  const updateStore = useUpdateStore();
  const featuresForm = useSubmitForm<ShopFeatures>({
    schema: shopFeaturesSchema,
    defaultValues: {
      shopType: store.shopType ?? null,
      capabilities: store.capabilities,
      scaleLabelLayouts:
        store.scaleLabelLayouts.length > 0
          ? store.scaleLabelLayouts
          : DEFAULT_SCALE_LABEL_LAYOUTS,
    },
    onSubmit: ({shopType = null, ...features}) =>
      updateStore({...features, shopType}).then(onSaved),
  });
  const {setValue, watch} = featuresForm.form;
  const {shopType = null, capabilities, scaleLabelLayouts} = watch();
  const scaleLayoutEditor = useScaleLayoutEditor(
    scaleLabelLayouts,
    (layouts: ScaleLabelLayout[]) =>
      setValue('scaleLabelLayouts', layouts, MARK_DIRTY),
  );

  function setCapabilities(enabled: Capability[]): void {
    setValue(
      'capabilities',
      CAPABILITIES.filter(capability => enabled.includes(capability)),
      MARK_DIRTY,
    );
  }

  return {
    ...featuresForm,
    shopType,
    shopTypeOptions: useStoreFields(store.currency).shopTypeOptions,
    changeShopType: newShopType => {
      setValue('shopType', newShopType, MARK_DIRTY);
      setCapabilities([
        ...store.capabilities,
        ...getDefaultCapabilities(newShopType),
      ]);
    },
    capabilitySwitches: CAPABILITIES.map(capability => ({
      capability,
      label: t(`capabilities.${capability}.label`),
      hint: t(`capabilities.${capability}.hint`),
      value: capabilities.includes(capability),
      onChange: isEnabled =>
        setCapabilities(
          isEnabled
            ? [...capabilities, capability]
            : capabilities.filter(other => other !== capability),
        ),
    })),
    scaleLayoutEditor: capabilities.includes('scaleLabels')
      ? scaleLayoutEditor
      : null,
  };
}
