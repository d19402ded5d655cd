import {
  type DeepKeys,
  type DeepKeysOfType,
  type DeepValue,
  type StandardSchemaV1Issue,
  useForm,
  useSelector,
} from "@tanstack/react-form";
import type { ZodMiniType } from "zod/mini";

type TextBinding = {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
};

export type SchemaForm<Values, Output> = {
  values: Values;
  isDirty: boolean;
  /** False while an error is shown. An untouched form is validated on submit. */
  isValid: boolean;
  getError: (name: keyof Values & string) => string | undefined;
  /** Returns the props that connect a text field to the value `name`. */
  bindText: (name: DeepKeysOfType<Values, string>) => TextBinding;
  setValue: <Name extends DeepKeys<Values>>(name: Name, value: DeepValue<Values, Name>) => void;
  /** Validates, and passes the parsed values to `onValid`. */
  submitForm: (onValid: (output: Output) => void) => void;
};

type IssuesByField = Record<string, StandardSchemaV1Issue[] | undefined>;

/** TanStack Form with a zod schema that validates on every change. */
export function useSchemaForm<Values, Output>(
  schema: ZodMiniType<Output, Values>,
  defaultValues: Values,
): SchemaForm<Values, Output> {
  const form = useForm({
    defaultValues,
    validators: { onChange: schema },
    onSubmitMeta: {} as { onValid?: (output: Output) => void },
    onSubmit: ({ value, meta }) => meta.onValid?.(schema.parse(value)),
  });
  const values = useSelector(form.store, (state) => state.values);
  const isDirty = useSelector(form.store, (state) => !state.isDefaultValue);
  const issues = useSelector(
    form.store,
    (state) => state.errorMap.onChange as IssuesByField | undefined,
  );
  const getError = (name: string): string | undefined => issues?.[name]?.[0]?.message;

  return {
    values,
    isDirty,
    isValid: issues === undefined,
    getError,
    bindText: (name) => ({
      value: values[name as keyof Values] as string,
      onChangeText: (text) => form.setFieldValue(name, text as DeepValue<Values, typeof name>),
      error: getError(name),
    }),
    setValue: form.setFieldValue,
    submitForm: (onValid) => form.handleSubmit({ onValid }),
  };
}
