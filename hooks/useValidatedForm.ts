import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { translateKey } from '../locales/translateKey';

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  const isText = issue.origin === 'string';
  switch (issue.code) {
    case 'too_small':
      if (isText && issue.minimum === 1) return t('common.validation.required');
      return t(isText ? 'common.validation.tooShort' : 'common.validation.tooSmall', {
        minimum: Number(issue.minimum),
      });
    case 'too_big':
      if (issue.origin === 'array')
        return t('common.validation.tooMany', { maximum: Number(issue.maximum) });
      return t(isText ? 'common.validation.tooLong' : 'common.validation.tooLarge', {
        maximum: Number(issue.maximum),
      });
    case 'invalid_type':
      return t(
        issue.input == null ? 'common.validation.required' : 'common.validation.wholeNumber',
      );
    case 'invalid_format':
      if (issue.input === '') return t('common.validation.required');
      return t(issue.format === 'email' ? 'common.validation.email' : 'common.validation.invalid');
    case 'custom':
      return translateKey(t, issue.params?.messageKey ?? 'common.validation.invalid');
    default:
      return t('common.validation.invalid');
  }
}

/** A form validated by `schema`. A refinement names its message with `params: { messageKey }`. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
  });
  // A second tap on Save can arrive while the first validates, or after it has closed the screen.
  const isSubmitting = useRef(false);
  const handleSubmit: typeof form.handleSubmit = (onValid, onInvalid) => (event) => {
    if (isSubmitting.current || !navigation.isFocused()) return Promise.resolve(undefined);
    isSubmitting.current = true;
    const submitForm = form.handleSubmit(onValid, onInvalid);
    return submitForm(event).finally(() => {
      isSubmitting.current = false;
    });
  };
  return { ...form, handleSubmit };
}
