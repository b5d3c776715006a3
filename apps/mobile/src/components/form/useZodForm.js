import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

export function useZodForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  // The library revalidates only the edited field, though the edit may resolve another's error.
  const { subscribe, trigger } = form;
  useEffect(() => {
    function revalidateInvalidFields({ type, errors }) {
      const invalidNames = Object.keys(errors);
      if (type === 'change' && invalidNames.length > 0) {
        trigger(invalidNames);
      }
    }
    return subscribe({ formState: { values: true }, callback: revalidateInvalidFields });
  }, [subscribe, trigger]);

  return form;
}
