import { useController } from 'react-hook-form';

import { SwitchRow } from '../ui';

export function SwitchField({ control, name, label, hint }) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
