// SCAFFOLD
export type MapCanvasProps = object;
