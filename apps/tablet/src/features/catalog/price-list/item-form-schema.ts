import { s, type Infer } from '@pergola/api';
import { costedItemFields } from '@pergola/api/routes/catalog-schemas';
import type { UseFormReturn } from 'react-hook-form';

export const itemFormSchema = s.object(costedItemFields);
export type ItemValues = Infer<typeof itemFormSchema>;
export type ItemForm = UseFormReturn<ItemValues>;
