import { useNavigation } from '@react-navigation/native';

import { FormBody, useZodForm } from '../../../../components/form';
import { useConflictCheckedMutation } from '../useConflictCheckedMutation';

/**
 * A form that goes back once it is saved. `affectedBranchIds` are the branches whose bookings the
 * change can make impossible. `children` is a function of the form's `control`.
 */
export function EditForm({ schema, defaultValues, mutation, affectedBranchIds = [], children }) {
  const navigation = useNavigation();
  const form = useZodForm(schema, defaultValues);
  const checkedMutation = useConflictCheckedMutation(
    mutation,
    affectedBranchIds,
    navigation.goBack,
  );
  return (
    <FormBody form={form} mutation={checkedMutation} onSubmit={checkedMutation.mutate}>
      {children(form.control)}
    </FormBody>
  );
}
