import { type Point, pointAt } from '../sphere';

/** Reads "lat lon, lat lon, …", the form in which this folder's lines and outlines are written. */
export const readLine = (text: string): Point[] =>
  text.split(',').map(pair => {
    const [lat, lon] = pair.trim().split(/\s+/).map(Number);
    return pointAt({ lat, lon });
  });
