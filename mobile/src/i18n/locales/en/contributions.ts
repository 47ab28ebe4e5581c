export const contributions = {
  commentCount_one: '{{count}} comment',
  commentCount_other: '{{count}} comments',
};
