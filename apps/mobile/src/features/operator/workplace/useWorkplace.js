/**
 * The store and branch that an operator is working in: a `StoreSetup` with these additions.
 *
 * @typedef {object} Workplace
 * @property {string} storeId
 * @property {boolean} isOwner
 * @property {boolean} hasBookableBranch
 * @property {object | undefined} branch Undefined until the store has a branch.
 */
import { createContext, use } from 'react';

export const WorkplaceContext = createContext(null);

/** @returns {Workplace & import('../../../api/queries').Schemas['StoreSetup']} */
export const useWorkplace = () => use(WorkplaceContext);
