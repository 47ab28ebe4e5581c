export function createQuestionnaireRepository(_tables) {
  return {};
}
