import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COUPON_LIMITS } from '../../functions/src/domain/couponSchemas.js';
import { showToast } from '../../services/toast.js';
import { getLocationText } from '../../utils/coordinateText.js';
import { LocationPicker } from '../search/LocationPicker.jsx';
import { Button } from '../ui/Button.jsx';
import { Icon } from '../ui/Icon.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';
import { FormTextField } from './FormTextField.jsx';

/** The partner's branches, each chosen by search or pin, with an editable name. */
export function CouponBranchFields({ control }) {
  const { t } = useTranslation();
  const { fields: branches, append, remove } = useFieldArray({ control, name: 'branches' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect({ id = null, name, address = null, lat, lng }) {
    setIsPickerOpen(false);
    const isDuplicate = branches.some((branch) => branch.lat === lat && branch.lng === lng);
    if (isDuplicate) showToast({ title: t('couponEditor.duplicateBranch') });
    else append({ name, address, lat, lng, poiId: id }, { shouldFocus: false });
  }

  function renderRemoveButton(index) {
    return (
      <Touchable
        aria-label={t('couponEditor.removeBranch', { number: index + 1 })}
        onPress={() => remove(index)}
        className="-me-3 h-12 w-12 items-center justify-center"
      >
        <Icon name="delete-outline" tone="danger" />
      </Touchable>
    );
  }

  return (
    <>
      <SectionLabel>{t('couponEditor.branches')}</SectionLabel>
      {branches.length === 0 && (
        <Text variant="caption" tone="secondary">
          {t('couponEditor.branchesHint')}
        </Text>
      )}
      {branches.map((branch, index) => (
        <FormTextField
          key={branch.id}
          control={control}
          name={`branches.${index}.name`}
          label={t('couponEditor.branchName', { number: index + 1 })}
          isLabelHidden
          hint={getLocationText(branch)}
          icon="map-marker"
          trailing={renderRemoveButton(index)}
        />
      ))}
      {branches.length < COUPON_LIMITS.maxBranchCount ? (
        <Button
          icon="plus"
          variant="secondary"
          label={t('couponEditor.addBranch')}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Text variant="caption" tone="secondary">
          {t('couponInput.tooManyBranches', COUPON_LIMITS)}
        </Text>
      )}
      {isPickerOpen && (
        <LocationPicker
          title={t('couponEditor.addBranch')}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
