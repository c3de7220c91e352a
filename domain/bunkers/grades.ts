import * as z from 'zod';

export const GRADES = ['VLSFO', 'HSFO', 'MGO'] as const;
export type Grade = (typeof GRADES)[number];

export const gradeSchema = z.enum(GRADES, 'Choose VLSFO, HSFO or MGO');
