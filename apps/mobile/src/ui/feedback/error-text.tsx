import { Text } from '../text';

/** A validation error, which screen readers announce when it appears. */
export function ErrorText({ message }: { message: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
      {message}
    </Text>
  );
}
