import { Button, EmptyState, Footer, QueryList } from '../../../../components/ui';

/** A `QueryList` with an add button: in the empty state, or else in the screen's footer. */
export function EditableList({ query, emptyStateProps, addLabel, onAddPress, ...listProps }) {
  const addAction = { label: addLabel, icon: 'plus', onPress: onAddPress };
  return (
    <>
      <QueryList
        query={query}
        emptyState={<EmptyState {...emptyStateProps} action={addAction} />}
        {...listProps}
      />
      {query.data?.length > 0 && (
        <Footer>
          <Button {...addAction} />
        </Footer>
      )}
    </>
  );
}
