/**
 * A phone's camera, library and file viewer. A test sets `photos.state`: what each permission
 * stands at, what the user will answer, and how many photos the next pick returns.
 */
export function fakeDevice() {
  const kept = new Set();
  const state = { camera: 'granted', library: 'granted', answer: 'granted', offered: 1, kept };
  const find = async file => (kept.has(file) ? { uri: `file:///photos/${file}` } : undefined);
  const offer = () => ({ keepAs: async file => void kept.add(file) });
  const photos = {
    state,
    access: async origin => state[origin],
    askAccess: async origin => (state[origin] = state.answer),
    openSettings: jest.fn(async () => {}),
    choose: async () => Array.from({ length: state.offered }, offer),
    showKept: find,
    readKept: async file => (kept.has(file) ? new Blob([file]) : undefined),
    removeKept: async file => void kept.delete(file),
    showFromServer: async ({ serverUrl }, path) => ({ uri: serverUrl + path }),
  };
  return { photos, files: { pickSpreadsheet: jest.fn(), download: jest.fn(async () => {}) } };
}
