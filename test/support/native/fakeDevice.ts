// SCAFFOLD
export const fakeDevice = () => ({ photos: {}, files: {} });
