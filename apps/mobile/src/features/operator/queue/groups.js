/** Splits a day's `entries` by their stage in the queue, keeping their order. */
export function groupEntries(entries) {
  const filterByStatus = (...statuses) => entries.filter(({ status }) => statuses.includes(status));
  return {
    notArrived: filterByStatus('pending_deposit', 'confirmed'),
    waiting: filterByStatus('waiting'),
    called: filterByStatus('called'),
    completed: filterByStatus('completed'),
    noShow: filterByStatus('no_show'),
  };
}
