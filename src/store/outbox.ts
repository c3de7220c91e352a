// SCAFFOLD
export const outboxReducer = (state = {}) => state;
