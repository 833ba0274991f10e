import { getProblemCode } from '@guide/core/api';
import { cardRequestContentSchema, type CardRequest } from '@guide/core/club';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  Button,
  FormTextField,
  Screen,
  Section,
  Text,
  useAsyncAction,
  useDiscardGuard,
} from '../../../ui';

interface CardRequestFormProps {
  onCreated: (request: CardRequest) => void;
  /** The member has opened a request on another device. */
  onAlreadyOpen: () => void;
  children: ReactNode;
}

export function CardRequestForm({ onCreated, onAlreadyOpen, children }: CardRequestFormProps) {
  const { t } = useTranslation('wallet');
  const { api, platform } = useRuntime();
  // Every attempt has the same id, so a retry after a lost response creates no second request.
  const [id] = useState(platform.createUuid);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(cardRequestContentSchema),
    defaultValues: { name: '', postalAddress: '' },
  });
  useDiscardGuard(formState.isDirty);

  const submitAction = useAsyncAction(
    handleSubmit(async (content) => {
      try {
        const { request } = await api.request(cardRequestRoutes.createRequest, {
          body: { id, ...content },
        });
        onCreated(request);
      } catch (error) {
        if (getProblemCode(error) !== 'card-request-open') throw error;
        onAlreadyOpen();
      }
    }),
  );

  return (
    <Screen
      title={t('request.title')}
      footer={
        <Button
          label={t('request.submit')}
          isLoading={submitAction.isRunning}
          onPress={submitAction.run}
        />
      }
    >
      <Section>
        <Text color="textMuted">{t('request.introduction')}</Text>
        <FormTextField
          control={control}
          name="name"
          label={t('request.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="postalAddress"
          label={t('request.address')}
          hint={t('request.addressHint')}
          invalidMessage={t('request.addressHint')}
          autoComplete="street-address"
          multiline
        />
      </Section>
      {children}
    </Screen>
  );
}
