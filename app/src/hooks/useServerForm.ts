import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFailure, describeFields } from '../i18n/describeFailure';
import { confirm } from '../store/feedback';

interface Options<Values, Saved> {
  initial: DefaultValues<Values>;
  /** Resolve to `false` when the user backed out of a confirmation: the form stays as it is. */
  save: (values: Values) => Promise<Saved | false>;
  onSaved?: (saved: Saved) => void;
  /** Empties the form after a save, for one that is sent again and again. */
  clearOnSave?: boolean;
}

/**
 * A form whose rules are the server's: each refusal appears beside its field, and what was typed stays.
 * Leaving with unsaved changes asks first.
 */
export function useServerForm<Values extends FieldValues, Saved = unknown>(options: Options<Values, Saved>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<Values>({ defaultValues: options.initial });
  const { isDirty, isSubmitting, errors } = form.formState;
  // The save's own navigation runs before the render that would lift the guard.
  const mayLeave = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    void confirm({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
    }).then((agreed) => agreed && leave());
  });

  /** Runs a navigation without the question, such as after deleting what the form edits. */
  const leaveWith = (navigate: () => void) => {
    mayLeave.current = true;
    navigate();
    mayLeave.current = false;
  };

  const showFailure = (error: unknown, values: Values) => {
    const marked = describeFields(error).filter(([path]) => (path.split('.')[0] ?? path) in values);
    marked.forEach(([path, message], index) =>
      form.setError(path as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    form.setError('root.save', { message: marked.length > 0 ? t('forms.checkFields') : describeFailure(error) });
  };

  const submit = () => {
    form.clearErrors();
    return form.handleSubmit(async (values) => {
      try {
        const saved = await options.save(values);
        if (saved === false) return;
        form.reset(options.clearOnSave ? options.initial : values);
        leaveWith(() => options.onSaved?.(saved));
      } catch (error) {
        showFailure(error, values);
      }
    })();
  };

  return { ...form, submit, leaveWith, busy: isSubmitting, failure: errors.root?.save?.message };
}
