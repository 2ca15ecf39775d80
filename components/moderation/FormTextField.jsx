import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFieldErrorText } from '../../utils/couponForm.js';
import { TextField } from '../ui/TextField.jsx';

/** A `TextField` bound to the field `name` of the form `control`. `rules` go to react-hook-form. */
export function FormTextField({ control, name, rules, ...textFieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getFieldErrorText(fieldState.error, t)}
      {...textFieldProps}
    />
  );
}
