import { insertUnique, matchFields } from '../rows';

export function createSupportMessageRepository(tables) {
  return {
    findById: async id => tables.supportMessages.find(matchFields({ id })) ?? null,
    insert: async message => insertUnique(tables.supportMessages, message),
  };
}
