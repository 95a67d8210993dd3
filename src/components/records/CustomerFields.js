import { TextField } from '../form/TextField';

export const NEW_CUSTOMER = { name: '', phone: '', email: '', city: '' };

export function CustomerFields({ form }) {
  return (
    <>
      <TextField form={form} name="name" label="Name" kind="name" />
      <TextField form={form} name="phone" label="Phone" kind="phone" />
      <TextField form={form} name="email" label="Email" hint="Optional" kind="email" />
      <TextField form={form} name="city" label="City" hint="Optional" kind="name" />
    </>
  );
}
