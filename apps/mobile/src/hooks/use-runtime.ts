import type { RuntimeContext } from '../runtime/runtime-context';
import { createRequiredContext } from './create-required-context';

/** Excludes the features' services: each feature exports its own from its `context.ts`. */
export const [SharedRuntimeContext, useRuntime] =
  createRequiredContext<RuntimeContext>('SharedRuntimeContext');
