import { useController } from 'react-hook-form';

import { ListCard, Notice, OptionRow, SectionHeader } from '../../../../components/ui';

/**
 * A section whose value is a list of ids. Each of `options` has an `id` and an `OptionRow`'s props.
 * An id without an option, such as that of an inactive row, stays in the value.
 */
export function CheckboxListField({ control, name, title, options }) {
  const {
    field: { value: selectedIds, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const areSelected = (ids) => ids.every((id) => selectedIds.includes(id));

  function toggleIds(ids) {
    const otherIds = selectedIds.filter((id) => !ids.includes(id));
    onChange(areSelected(ids) ? otherIds : [...otherIds, ...ids]);
  }

  const allIds = options.map(({ id }) => id);
  const toggleAllAction = {
    label: areSelected(allIds) ? 'ล้างที่เลือก' : 'เลือกทั้งหมด',
    onPress: () => toggleIds(allIds),
  };
  return (
    <>
      <SectionHeader title={title} action={options.length > 1 && toggleAllAction} />
      {error && <Notice tone="error">{error.message}</Notice>}
      <ListCard>
        {options.map(({ id, ...rowProps }) => (
          <OptionRow
            key={id}
            role="checkbox"
            isSelected={areSelected([id])}
            onPress={() => toggleIds([id])}
            {...rowProps}
          />
        ))}
      </ListCard>
    </>
  );
}
