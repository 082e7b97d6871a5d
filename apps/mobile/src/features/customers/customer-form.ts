import { object } from 'yup';
import type { InferType } from 'yup';
import { createRequiredTextInput, createTextInput, phoneInput } from '@/forms';

export const contactSchema = object({
  name: createRequiredTextInput(),
  village: createTextInput(),
  phone: phoneInput,
});

export type ContactInputs = InferType<typeof contactSchema>;

/** Null clears a field in `customer.save`. */
export function buildContactFields({ name, village, phone }: ContactInputs) {
  return { name, village: village || null, phone: phone || null };
}
