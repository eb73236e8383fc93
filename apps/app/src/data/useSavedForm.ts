import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@teamgoals/domain';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { messageOf } from './messageOf';

/** A form checked by `schema`. What `save` throws shows at the field that it names, or else under the form. */
export function useSavedForm<Typed extends FieldValues, Parsed extends object>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
  save: (values: Parsed, changed: Partial<Parsed>) => Promise<unknown>,
) {
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema as never) as never,
    defaultValues,
  });
  const { errors, isSubmitting, isDirty, dirtyFields } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      // Sending only what the user changed leaves others' edits to the other fields alone.
      const changed = Object.entries(values).filter(([field]) => field in dirtyFields);
      await save(values, Object.fromEntries(changed) as Partial<Parsed>);
    } catch (error) {
      const field =
        error instanceof Refusal && error.field && error.field in defaultValues ? error.field : 'root';
      form.setError(field as FieldPath<Typed>, { message: messageOf(error) });
    }
  });

  return {
    ...form,
    isDirty,
    busy: isSubmitting,
    error: errors.root?.message,
    submit: () => isSubmitting || submit(),
  };
}
