import { expose } from 'comlink';
import { applyRoutine } from '@/engine/graphics/routines';
import './failureTransfer';

const api = { applyRoutine };

export type PixelRoutines = typeof api;

expose(api);
