export const contributions = {
  commentCount_one: '{{count}} reactie',
  commentCount_other: '{{count}} reacties',
};
