import { cardRequestContentSchema } from '@guide/core/club';
import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCardPrograms } from '../../hooks/use-card-programs';
import { useFirstDefined } from '../../hooks/use-first-defined';
import { useRuntime } from '../../hooks/use-runtime';
import {
  Button,
  FormTextField,
  ListRow,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useDiscardGuard,
} from '../../ui';
import { ContributorGate } from '../account';
import { CardProgramLogo } from '../places';
import { isOpenRequest } from './card-request-service';
import { useCardRequestService } from './context';

const formSchema = cardRequestContentSchema.omit({ cardProgramId: true });

/** Corrects the open request, or else requests a card of the route's `cardProgramId`. */
export function CardRequestScreen() {
  const { t } = useTranslation('club');
  return (
    <ContributorGate title={t('form.title')} icon={BadgePercent} message={t('form.signIn')}>
      <CardRequestForm />
    </ContributorGate>
  );
}

function CardRequestForm() {
  const { t } = useTranslation('club');
  const { platform } = useRuntime();
  const service = useCardRequestService();
  const params = useLocalSearchParams<{ cardProgramId?: string }>();
  const [{ requests }] = useState(() => service.store.getState());
  const openRequest = requests.find(isOpenRequest);
  const { cardProgramId } = openRequest ?? params;
  const program = useFirstDefined(useCardPrograms().find(({ id }) => id === cardProgramId));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: requests[0]?.name ?? '',
      postalAddress: requests[0]?.postalAddress ?? '',
    },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitAction = useAsyncAction(
    handleSubmit(async (values) => {
      await service.saveRequest(openRequest?.id ?? platform.createUuid(), {
        ...values,
        cardProgramId,
      });
      disableDiscardGuard();
      router.dismissTo('/card-request');
    }),
  );

  if (!program && !openRequest) return <Redirect href="/card-request" />;
  return (
    <Screen
      title={t('form.title')}
      footer={
        <Button
          label={t(openRequest ? 'form.submitCorrection' : 'form.submit')}
          isLoading={submitAction.isRunning}
          onPress={submitAction.run}
        />
      }
    >
      {program && (
        <ListRow
          title={program.name}
          subtitle={program.description}
          leading={<CardProgramLogo program={program} />}
        />
      )}
      <Section>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="postalAddress"
          label={t('form.address')}
          hint={t('form.addressHint')}
          invalidMessage={t('form.addressHint')}
          autoComplete="street-address"
          multiline
        />
        <Text variant="caption" color="textMuted">
          {t('form.purpose')}
        </Text>
      </Section>
    </Screen>
  );
}
