import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { FormBody, useZodForm } from '../../../../components/form';
import { Stack, Text } from '../../../../components/ui';
import { useDraft } from '../../../../state/drafts';

/**
 * The form of a first-run step. Its values are stored as a draft until `mutation` has saved them.
 * `children` is a function of the form's `control`.
 */
export function OnboardingForm({
  heading,
  message,
  schema,
  defaultValues,
  mutation,
  submitLabel = 'ถัดไป',
  onSaved,
  children,
}) {
  const route = useRoute();
  const [draft, setDraft] = useDraft([route.name, route.params?.storeId].join(':'), defaultValues);
  const form = useZodForm(schema, draft);
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => setDraft(values) }),
    [form, setDraft],
  );

  function handleSuccess(savedRow) {
    setDraft(undefined);
    onSaved(savedRow);
  }

  return (
    <FormBody
      isDraftStored
      form={form}
      mutation={mutation}
      submitLabel={submitLabel}
      onSubmit={(body) => mutation.mutate(body, { onSuccess: handleSuccess })}
    >
      <Stack>
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text variant="caption">{message}</Text>
      </Stack>
      {children(form.control)}
    </FormBody>
  );
}
