import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat, useLanguage } from '../../context/LanguageContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';
import { getFieldErrorText } from '../../utils/couponForm.js';
import { FieldError } from '../ui/FieldError.jsx';
import { Row } from '../ui/Row.jsx';
import { SectionLabel } from '../ui/SectionLabel.jsx';
import { FormTextField } from './FormTextField.jsx';

/** The coupon's last day, and the time zone in which that day ends. */
export function CouponValidityFields({ control }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().datePicker;
  const { locale } = useLanguage();
  const { formatCalendarDate } = useFormat();
  const { field, fieldState } = useController({ control, name: 'validUntil' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatCalendarDate(field.value, { day: 'numeric', month: 'long', year: 'numeric' });

  return (
    <>
      <SectionLabel>{t('couponEditor.validUntil')}</SectionLabel>
      <Row
        icon="calendar"
        title={dateText}
        aria-label={`${t('couponEditor.validUntil')}: ${dateText}`}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          locale={locale}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={getFieldErrorText(fieldState.error, t)} />
      <FormTextField
        control={control}
        name="timeZone"
        label={t('couponEditor.timeZone')}
        hint={t('couponEditor.timeZoneHint')}
        icon="earth"
        isLeftToRight
        autoCorrect={false}
        className="mt-1"
      />
    </>
  );
}
