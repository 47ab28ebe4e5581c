/** `answer` is what the user chooses in the next prompt. */
export function createFakePermission() {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    promptCount: 0,

    async request() {
      if (permission.status !== 'granted' && permission.status !== 'blocked') {
        permission.promptCount += 1;
        permission.status = permission.answer;
      }
      return permission.status;
    },

    isGranted: async () => permission.status === 'granted',
  };
  return permission;
}
