// SCAFFOLD
export const mapViewReducer = (state = {}) => state;
