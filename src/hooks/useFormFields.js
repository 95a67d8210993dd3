import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

/**
 * The values and errors of a form: react-hook-form, plus a registry of the fields on screen.
 * Validation rules live on the server, whose field errors `showRejection` puts beside the fields.
 *
 * @param {object} defaultValues
 * @param {Record<string, string>} [fieldNames] Form field names by API path, where they differ.
 */
export function useFormFields(defaultValues, fieldNames = {}) {
  const methods = useForm({ defaultValues });
  const [fields] = useState(() => new Map());
  const [rejection, setRejection] = useState(null);
  const { control, clearErrors } = methods;
  const stableForm = useMemo(
    () => ({ control, clearErrors, fields }),
    [control, clearErrors, fields],
  );

  function findFieldName(apiPath) {
    // A field that holds a record, such as `dealer`, shows the errors of `dealerId`.
    const candidates = [fieldNames[apiPath], apiPath, apiPath.replace(/Id$/, '')];
    return candidates.find((name) => fields.has(name));
  }

  return {
    ...methods,
    fields,
    isDirty: methods.formState.isDirty,

    /** The members that `useField` needs, in an object that keeps its identity, for `memo`. */
    stableForm,

    /** `{ isConflict, message, fieldNames }`; `message` is whatever no field could show. */
    rejection,

    showRejection({ code, message, fieldErrors }) {
      const errors = fieldErrors.map((error) => ({ ...error, name: findFieldName(error.field) }));
      const shownErrors = errors.filter(({ name }) => name);
      shownErrors.forEach((error) => methods.setError(error.name, { message: error.message }));
      // Neither VoiceOver nor TalkBack announces a view for having the role "alert".
      AccessibilityInfo.announceForAccessibility(errors[0]?.message ?? message);
      setRejection({
        isConflict: code === 'edit_conflict',
        message: errors.length > 0 ? errors.find(({ name }) => !name)?.message : message,
        fieldNames: shownErrors.map(({ name }) => name),
      });
    },

    clearRejection() {
      methods.clearErrors();
      setRejection(null);
    },
  };
}
