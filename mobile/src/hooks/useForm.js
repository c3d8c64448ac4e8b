import { faultsIn } from '@shared-team-task/core';
import { useFormik } from 'formik';
import { use, useEffect } from 'react';
import { TypedInSheet } from '../ui/sheets';

/**
 * A Formik form that checks with one of core's schemas, or with `validate`. A refusal from `submit`
 * appears beside the fields that it names, or else as `problem`; what was typed stays.
 */
export function useForm({
  schema,
  validate = (values) => faultsIn(schema, values),
  initialValues,
  submit,
}) {
  const form = useFormik({
    initialValues,
    validate,
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      helpers.setStatus(undefined);
      try {
        await submit(values, helpers);
      } catch (error) {
        const isAboutFields =
          error.fields && Object.keys(error.fields).every((name) => name in values);
        if (isAboutFields) helpers.setErrors(error.fields);
        else helpers.setStatus(error);
      }
    },
  });

  const tellSheet = use(TypedInSheet);
  useEffect(() => tellSheet?.(form.dirty), [tellSheet, form.dirty]);

  // Nobody is told off before they have tried to save.
  const errors = form.submitCount > 0 ? form.errors : {};
  const handleSubmit = () => !form.isSubmitting && form.submitForm();
  return {
    ...form,
    errors,
    problem: form.status,
    handleSubmit,
    /** The props that bind a TextField to the value called `name`. */
    field: (name) => ({
      value: form.values[name],
      error: errors[name],
      onChangeText: (text) => form.setFieldValue(name, text),
      onSubmitEditing: handleSubmit,
    }),
  };
}
