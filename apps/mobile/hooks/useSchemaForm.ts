import { Refusal } from '@hlm/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useReducer, useRef } from 'react';
import { useForm, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { reasonOf } from '../stores/shell/feedback';

/** Fields hold whatever was typed. The schema turns that into clean values. */
export type FormControl = Control<FieldValues, unknown, FieldValues>;

export interface SchemaForm<Values> {
  control: FormControl;
  isDirty: boolean;
  isSubmitting: boolean;
  /** An error that belongs to no field. */
  error: string | undefined;
  /** Makes a press handler. What `save` throws is shown beside the field at fault, or as `error`. */
  submit(save: (values: Values) => unknown): () => Promise<void>;
  reset: UseFormReturn['reset'];
  setValue: UseFormReturn['setValue'];
  getValues: UseFormReturn['getValues'];
  setFocus: UseFormReturn['setFocus'];
}

/** A form checked by the same schema that the server uses. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: FieldValues,
): SchemaForm<Values> {
  const { control, formState, handleSubmit, setError, reset, setValue, getValues, setFocus } =
    useForm({
      resolver: zodResolver(schema as z.ZodType<FieldValues, FieldValues>),
      defaultValues,
    });
  const { isDirty, isSubmitting, errors } = formState;

  // A double tap saves once: the form is taken until the render after a save, which closes a sheet.
  const isTaken = useRef(false);
  const [tries, countTry] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    isTaken.current = false;
  }, [tries]);

  function showError(error: unknown) {
    const field =
      error instanceof Refusal && error.field && error.field in defaultValues
        ? error.field
        : 'root';
    setError(field, { message: reasonOf(error) }, { shouldFocus: true });
  }

  const submit = (save: (values: Values) => unknown) => async () => {
    if (isTaken.current) return;
    isTaken.current = true;
    await handleSubmit(async (values) => {
      try {
        await save(values as Values);
      } catch (error) {
        showError(error);
      }
    })();
    countTry();
  };

  return {
    control,
    isDirty,
    isSubmitting,
    error: errors.root?.message,
    submit,
    reset,
    setValue,
    getValues,
    setFocus,
  };
}
