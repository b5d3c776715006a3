import { setUser, updateUser, useSessionStore } from './session';

test('a profile that arrives after sign-out does not sign its user in again', () => {
  setUser(null);

  updateUser({ id: 'user-1', name: 'มะลิ' });

  expect(useSessionStore.getState().user).toBeNull();
});
