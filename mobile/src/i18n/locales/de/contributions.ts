export const contributions = {
  commentCount_one: '{{count}} Kommentar',
  commentCount_other: '{{count}} Kommentare',
};
