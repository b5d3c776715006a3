import { useWatch } from 'react-hook-form';

import { SelectField } from '../../../../components/form';
import { formatMinutes } from '../../../../lib/dates';

/** A `SelectField` of `minuteCounts`, and of the saved value if it is not among them. */
export function MinutesField({ minuteCounts, ...props }) {
  const value = useWatch({ control: props.control, name: props.name });
  const options = [...new Set([...minuteCounts, value])]
    .sort((left, right) => left - right)
    .map((count) => ({ value: count, label: count === 0 ? 'ไม่มี' : formatMinutes(count) }));
  return <SelectField options={options} {...props} />;
}
