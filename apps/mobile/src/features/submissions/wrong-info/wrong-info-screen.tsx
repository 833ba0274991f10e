import { wrongInfoSchema } from '@guide/core/submissions';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  FormTextField,
  Screen,
  Section,
  useAsyncAction,
  useDiscardGuard,
  useToast,
} from '../../../ui';
import { ContributorGate } from '../../account';
import { PlaceHeader, usePlace } from '../../places';
import { useSubmissionService } from '../context';
import { useQueuedWrongInfo } from './use-queued-wrong-info';

export function WrongInfoScreen() {
  const { t } = useTranslation('places');
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  return (
    <ContributorGate title={t('wrongInfo.title')} icon={Flag} message={t('wrongInfo.signIn')}>
      <WrongInfoForm placeId={placeId} />
    </ContributorGate>
  );
}

function WrongInfoForm({ placeId }: { placeId: string }) {
  const { t } = useTranslation('places');
  const { places } = useRuntime();
  const submissions = useSubmissionService();
  const showToast = useToast();
  const { data: place } = usePlace(placeId);
  const queuedEntry = useQueuedWrongInfo(placeId);
  const queuedContent = queuedEntry?.payload.content;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(wrongInfoSchema),
    defaultValues: { message: queuedContent?.type === 'wrongInfo' ? queuedContent.message : '' },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitAction = useAsyncAction(
    handleSubmit(async ({ message }) => {
      await submissions.submitDraft({
        content: { type: 'wrongInfo', placeId, message },
        title: (await places.getPlace(placeId))?.name ?? '',
        replacesId: queuedEntry?.id,
      });
      disableDiscardGuard();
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
          isLoading={submitAction.isRunning}
          onPress={submitAction.run}
        />
      }
    >
      {place && <PlaceHeader place={place} />}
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
