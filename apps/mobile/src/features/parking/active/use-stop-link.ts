import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useIsSendingMessage, useUnresolvedSession } from '../use-parking-state';
import { useParkingStop } from './use-parking-stop';

/** Handles `/parking?stop=<session id>`, which a reminder opens. */
export function useStopLink(): void {
  const { stop: sessionId } = useLocalSearchParams<{ stop?: string }>();
  // The global router rejects calls during the first render of a cold start.
  const navigation = useNavigation<{ setParams(params: { stop: undefined }): void }>();
  const session = useUnresolvedSession();
  const isSendingMessage = useIsSendingMessage();
  const stopAction = useParkingStop();

  const handleLink = useEffectEvent(() => {
    navigation.setParams({ stop: undefined });
    if (session && session.id === sessionId && session.state !== 'stopping')
      stopAction.run(session);
  });

  useEffect(() => {
    // Android reports the result of an earlier composer only once the app is in the foreground again.
    if (sessionId && !isSendingMessage) handleLink();
  }, [sessionId, isSendingMessage]);
}
