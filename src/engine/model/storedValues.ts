import { z } from 'zod';

export const count = z.int().nonnegative();
export const id = z.string().regex(/^[\w-]+$/);
export const path = z.string().regex(/^jobs(\/[\w-][\w.-]*)+$/);
export const point = z.object({ x: z.number(), y: z.number() });
export const rect = point.extend({ width: z.number(), height: z.number() });
