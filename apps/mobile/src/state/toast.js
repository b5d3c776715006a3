import { create } from 'zustand';

import { getErrorMessage } from '../lib/errors';

export const useToastStore = create(() => ({ toast: null }));

/** @param {{ label: string, onPress: () => void }} [action] */
export const showToast = (message, action) =>
  useToastStore.setState({ toast: { message, action } });

export const showErrorToast = (error) => showToast(getErrorMessage(error));

export const hideToast = () => useToastStore.setState({ toast: null });
