import { Fragment } from 'react';

/** Wraps before a dot or the `@`, instead of inside a word. */
export function EmailText({ email }: { email: string }) {
  return email.split(/(?=[.@])/).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <wbr />}
      {part}
    </Fragment>
  ));
}
