import { Button } from '@mantine/core';
import { ErrorAlert } from '../../../ui';
import { useAction } from './queries';

/** Sends its request on click, without a form or a confirmation. */
export function ActionButton({
  label,
  sendRequest,
}: {
  label: string;
  sendRequest: () => Promise<unknown>;
}) {
  const action = useAction(sendRequest);
  return (
    <>
      <ErrorAlert error={action.error} />
      <Button variant="light" size="sm" loading={action.isPending} onClick={() => action.mutate()}>
        {label}
      </Button>
    </>
  );
}
