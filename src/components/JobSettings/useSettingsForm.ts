import { zodResolver } from '@hookform/resolvers/zod';
import { useAtomValue } from 'jotai';
import { createContext, use } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { keepChangedFields } from '@/atoms/draft';
import { prefsAtom } from '@/atoms/prefs';
import { device } from '@/device';
import type { OpenDraft } from '@/engine/jobs/draft/storedDraft';
import { settingsFormSchema } from '@/engine/model/readFields';
import type { ChosenSettings } from '@/engine/model/settings';
import { typedFieldNames, validFields } from '@/engine/model/settingsFields';
import type {
  ChangedFields,
  SettingsFields,
  TypedField,
} from '@/engine/model/settingsFields';
import {
  fieldsFor,
  settingsFor,
  withChange,
} from '@/engine/model/settingsForm';

export interface SettingsFormState {
  form: UseFormReturn<SettingsFields, unknown, ChosenSettings>;
  draft: OpenDraft;
  fields: SettingsFields;
  /** As they would be processed, with defaults in place of invalid numbers. */
  settings: ChosenSettings;
  change: (fields: ChangedFields) => void;
  /** Drops every earlier change. */
  replace: (fields: ChangedFields) => void;
  /** Shows what is wrong with the numbers typed so far. */
  checkTyped: () => void;
  /** Shows what is wrong, or goes on with the settings. */
  submit: (onValid: (settings: ChosenSettings) => unknown) => void;
}

/** A stored choice of WebP falls back to the default where it cannot be written. */
export const writableFields = (fields: ChangedFields): ChangedFields =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        device.codec.encodesWebp ||
        value !== 'webp' ||
        !['format', 'convertPng'].includes(name),
    ),
  );

/** The draft holds what the user changed; the form follows it, and validates it. */
export const useSettingsForm = (stored: OpenDraft): SettingsFormState => {
  const prefs = useAtomValue(prefsAtom);
  const changedFields = writableFields(validFields(stored.changedFields));
  const draft = { ...stored, changedFields };
  const fields = fieldsFor(draft, prefs);
  const form = useForm({
    resolver: zodResolver(settingsFormSchema),
    defaultValues: fields,
  });

  const hasError = (name: TypedField): boolean =>
    form.getFieldState(name).invalid;
  const check = (applies: (name: TypedField) => boolean): void =>
    void form.trigger(typedFieldNames.filter(applies));

  const replace = (changed: ChangedFields): void => {
    keepChangedFields(changed);
    form.setValues(fieldsFor({ ...draft, changedFields: changed }, prefs));
    // One choice can change another field's range, or hide it.
    if (typedFieldNames.some(hasError)) check(hasError);
  };

  return {
    form,
    draft,
    fields,
    settings: settingsFor(draft, prefs),
    replace,
    change: (change) => replace(withChange(draft, prefs, change)),
    checkTyped: () => check((name) => form.getValues(name) !== ''),
    submit: (onValid) => {
      // A default can have followed the pictures that arrived since the last change.
      form.setValues(fields);
      void form.handleSubmit(onValid)();
    },
  };
};

export const SettingsFormContext = createContext<SettingsFormState | null>(
  null,
);

export const useJobSettings = (): SettingsFormState => {
  const state = use(SettingsFormContext);
  if (!state) throw new Error('This control needs a SettingsForm around it.');
  return state;
};
