import { View } from 'react-native';

/** `pickedDate` is what the user chooses in the next Android dialog; with null, they dismiss it. */
export const datePickerMock = { pickedDate: null };

beforeEach(() => {
  datePickerMock.pickedDate = null;
});

export const DateTimePickerAndroid = {
  open({ value, onValueChange, onDismiss }) {
    if (!(value instanceof Date)) throw new TypeError(`value must be a Date, received ${value}`);
    const { pickedDate } = datePickerMock;
    if (pickedDate) onValueChange({ nativeEvent: { timestamp: pickedDate.getTime() } }, pickedDate);
    else onDismiss();
  },
};

export default View;
