import { wrongInfoSchema } from '@guide/core/moderation';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  EmptyState,
  FormTextField,
  Screen,
  Section,
  useAsyncAction,
  useDiscardGuard,
  useToast,
} from '../../../ui';
import { useQueuedWrongInfo } from './use-queued-wrong-info';

export function WrongInfoScreen() {
  const { t } = useTranslation(['places', 'common']);
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const isSignedIn = useStore(useRuntime().session.store, (state) => state.user !== null);
  if (isSignedIn) return <WrongInfoForm placeId={placeId} />;
  return (
    <Screen title={t('wrongInfo.title')}>
      <EmptyState
        icon={Flag}
        title={t('wrongInfo.signIn')}
        action={{ label: t('common:actions.signIn'), onPress: () => router.push('/sign-in') }}
      />
    </Screen>
  );
}

function WrongInfoForm({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const { places } = useRuntime();
  const showToast = useToast();
  const queuedEntry = useQueuedWrongInfo(placeId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(wrongInfoSchema),
    defaultValues: { message: queuedEntry?.payload.message ?? '' },
  });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const submission = useAsyncAction(
    handleSubmit(async ({ message }) => {
      await places.reportWrongInfo(placeId, message);
      disableGuard();
      router.back();
      showToast({ message: t('wrongInfo.thanks') });
    }),
  );

  return (
    <Screen
      title={t('wrongInfo.title')}
      footer={
        <Button
          label={t('wrongInfo.send')}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <Section>
        <FormTextField
          control={control}
          name="message"
          label={t('wrongInfo.message')}
          hint={t('wrongInfo.hint')}
          multiline
          autoFocus
        />
      </Section>
    </Screen>
  );
}
