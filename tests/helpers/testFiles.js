export function createTestFiles() {
  return {};
}
