export const contributions = {
  commentCount_one: '{{count}} commentaire',
  commentCount_other: '{{count}} commentaires',
};
