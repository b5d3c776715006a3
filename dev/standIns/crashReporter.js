export const consoleCrashReporter = {
  setUserId() {},
  reportError: (error) => console.error(error),
};
