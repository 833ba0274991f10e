import type { PropsWithChildren } from 'react';
import classes from './dialog-actions.module.css';

/** The buttons of a dialog, with the main action last. */
export function DialogActions({ children }: PropsWithChildren) {
  return <div className={classes.actions}>{children}</div>;
}
