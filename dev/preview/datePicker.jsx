const INPUT_STYLE = { padding: 14, fontSize: 16, borderRadius: 18, colorScheme: 'light dark' };

/** The browser's date input, in place of the system's date picker. */
export function DatePicker({ value, onChange }) {
  return (
    <input
      type="date"
      defaultValue={value}
      style={INPUT_STYLE}
      onChange={({ target }) => target.value && onChange(target.value)}
      max="9999-12-31"
    />
  );
}
