export * from './Field';
export * from './FormBody';
export * from './SelectField';
export * from './SwitchField';
export * from './TextField';
export * from './useSubmitAndGoBack';
export * from './useZodForm';
