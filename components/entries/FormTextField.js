import { TextField } from '../ui/index.js';

/** A TextField bound to field `name` of a useEntryForm `form`. */
export function FormTextField({ form, name, ...fieldProps }) {
  return (
    <TextField
      value={form.values[name] ?? ''}
      error={form.errors[name]}
      onChangeText={(text) => form.updateValues({ [name]: text })}
      {...fieldProps}
    />
  );
}
